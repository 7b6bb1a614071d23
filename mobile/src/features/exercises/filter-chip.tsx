import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { ChipChoice } from './chip-choice';

interface FilterChipProps<Option extends string> {
  title: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  value: Option | undefined;
  onChange(value: Option | undefined): void;
}

export function FilterChip<Option extends string>({
  title,
  options,
  labels,
  value,
  onChange,
}: FilterChipProps<Option>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(option?: Option): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        icon="filter"
        label={value ? labels[value] : title}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Screen>
            <ChipChoice
              options={options}
              labels={labels}
              chosen={value ? [value] : []}
              onPress={choose}
            />
            {value && <Button label="Clear filter" variant="secondary" onPress={choose} />}
          </Screen>
        </Sheet>
      )}
    </>
  );
}
