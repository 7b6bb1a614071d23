import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './list-row';
import { useColors } from './use-colors';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  const trackColor = { true: colors.positive, false: colors.textMuted };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // A Switch ignores `aria-label` on a phone.
          accessibilityLabel={title}
          value={isOn}
          disabled={isDisabled}
          trackColor={trackColor}
          onValueChange={onChange}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
