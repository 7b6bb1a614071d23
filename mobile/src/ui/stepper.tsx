import type { ReactNode } from 'react';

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
        onPress={() => onChange(Math.max(limits.min, value - step))}
      />
      <Text aria-live="polite" variant="strong" align="center">
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= limits.max}
        onPress={() => onChange(Math.min(limits.max, value + step))}
      />
    </Row>
  );
}
