import { useState, type ReactNode } from 'react';

import { ErrorText } from '../../ui/error-text';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SPACE } from '../../ui/tokens';
import { ChipChoice, type ChipChoiceProps } from './chip-choice';

interface ChoiceFieldProps<Option extends string> extends ChipChoiceProps<Option> {
  title: string;
  error?: string;
}

/** A form's row that shows what is chosen, and unfolds to change it. */
export function ChoiceField<Option extends string>({
  title,
  error,
  ...choice
}: ChoiceFieldProps<Option>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasError = error !== undefined;
  return (
    <Column gap="none" style={(isOpen || hasError) && { paddingBottom: SPACE.medium }}>
      <ListRow
        title={title}
        subtitle={choice.chosen.map((option) => choice.labels[option]).join(', ') || 'None'}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
        }
        onPress={() => setIsOpen(!isOpen)}
      />
      {hasError && <ErrorText>{error}</ErrorText>}
      {isOpen && <ChipChoice {...choice} />}
    </Column>
  );
}
