import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactNode {
  const colors = useColors();
  const ink = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={() => onPress()}>
      <Row
        gap="tiny"
        style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.field }]}
      >
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
});
