import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

/** The phone's header keeps its height, whatever the size of the text. */
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A screen's main action, as a filled button that is low enough for the header. */
export function HeaderButton({ label, onPress, isDisabled }: HeaderButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <View style={[styles.pill, { backgroundColor: useColors().accent }]}>
        <Text variant="strong" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.pill,
  },
});
