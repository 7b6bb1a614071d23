import type { ReactNode } from 'react';

import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';

export interface ChipChoiceProps<Option extends string> {
  options: readonly Option[];
  labels: Record<Option, string>;
  chosen: Option[];
  onPress(option: Option): void;
}

export function ChipChoice<Option extends string>({
  options,
  labels,
  chosen,
  onPress,
}: ChipChoiceProps<Option>): ReactNode {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labels[option]}
          isSelected={chosen.includes(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </Row>
  );
}
