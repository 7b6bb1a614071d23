import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACE, type ColorRole } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'field', ink: 'text' },
  destructive: { fill: 'negativeTint', ink: 'negative' },
  plain: { fill: null, ink: 'text' },
} satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** For when the label alone does not say what the button acts on. */
  spokenLabel?: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  grow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, grow && styles.grow]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    borderRadius: RADIUS.pill,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
