import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { RADIUS, SPACE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useColors } from '../../../ui/use-colors';
import { columns } from './columns';

interface TickProps {
  label: string;
  isDone: boolean;
  onPress(): void;
}

export function Tick({ label, isDone, onPress }: TickProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      onPress={onPress}
      style={columns.button}
    >
      <View style={[styles.disc, { backgroundColor: isDone ? colors.positive : colors.field }]}>
        <Icon name="checkmark-sharp" size={17} color={isDone ? 'surface' : 'textMuted'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { padding: SPACE.small, borderRadius: RADIUS.pill },
});
