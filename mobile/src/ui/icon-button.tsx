import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import type { ColorRole } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
