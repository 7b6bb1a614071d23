import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS } from './tokens';
import { useColors } from './use-colors';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase sleep need". */
  label: string;
  value: number;
  step: number;
  limits: { min: number; max: number };
  format(value: number): string;
  onChange(value: number): void;
}

export function Stepper({ label, value, step, limits, format, onChange }: StepperProps): ReactNode {
  function changeBy(amount: number): void {
    const changed = clamp(value + amount, limits.min, limits.max);
    onChange(changed);
    AccessibilityInfo.announceForAccessibility(format(changed));
  }

  return (
    <Row
      gap="none"
      justify="space-between"
      style={{ backgroundColor: useColors().field, borderRadius: RADIUS.pill }}
    >
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= limits.min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="strong" align="center">
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= limits.max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}
