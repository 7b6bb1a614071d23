import type { ReactNode } from 'react';

import type { BodyEntry } from '../../domain/body/body-metric';
import type { LocalDate } from '../../domain/calendar';
import { formatRelativeDate } from '../../ui/format-time';
import { ListRow } from '../../ui/list-row';
import { formatBodyValue } from './body-labels';
import { useBodyUnit } from './use-body-unit';

interface EntryRowProps {
  entry: BodyEntry;
  today: LocalDate;
  onEdit(entry: BodyEntry): void;
}

export function EntryRow({ entry, today, onEdit }: EntryRowProps): ReactNode {
  const unit = useBodyUnit(entry.metric);
  return (
    <ListRow
      title={formatRelativeDate(entry.date, today)}
      value={formatBodyValue(entry.value, unit)}
      onPress={() => onEdit(entry)}
    />
  );
}
