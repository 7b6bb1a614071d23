import { useState, type ReactNode } from 'react';

import { deleteBodyEntry, saveBodyEntry } from '../../actions/body/body-entries';
import type { Services } from '../../actions/services';
import type { BodyEntry, BodyMetric } from '../../domain/body/body-metric';
import type { BodyUnit } from '../../domain/body/body-value';
import { readBodyEntries } from '../../storage/log/body/entries';
import { Button } from '../../ui/button';
import { DatePicker } from '../../ui/date-time-picker';
import { formatDate, formatRelativeDate } from '../../ui/format-time';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useAction } from '../shell/use-action';
import { useToday } from '../shell/use-today';
import { formatBodyValue, METRIC_TITLES, metricName } from './body-labels';
import { useBodyUnit } from './use-body-unit';
import { ValueSheet } from './value-sheet';

/** A day holds one entry, so saving onto a day that has another asks first. */
async function mayTakeDate(
  { log, dialogs }: Services,
  { metric, date }: BodyEntry,
  unit: BodyUnit,
): Promise<boolean> {
  const [other] = await readBodyEntries(log, metric, { from: date, to: date });
  if (!other) return true;
  return dialogs.confirm({
    title: 'Replace that day’s entry?',
    message: `You already entered ${formatBodyValue(other.value, unit)} for ${formatDate(date, 'full')}.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

function confirmDelete({ dialogs }: Services, entry: BodyEntry, unit: BodyUnit): Promise<boolean> {
  return dialogs.confirm({
    title: 'Delete this entry?',
    message: `${formatBodyValue(entry.value, unit)} on ${formatDate(entry.date, 'full')} will be removed.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

interface EntrySheetProps {
  metric: BodyMetric;
  /** The entry to correct. Without one, the sheet adds an entry. */
  original?: BodyEntry;
  onClose(): void;
}

export function EntrySheet({ metric, original, onClose }: EntrySheetProps): ReactNode {
  const today = useToday();
  const unit = useBodyUnit(metric);
  const startingDate = original?.date ?? today;
  const [date, setDate] = useState(startingDate);
  const [isPickingDate, setIsPickingDate] = useState(false);

  const save = useAction('Couldn’t save the entry', async (services, value: number) => {
    const entry = { metric, date, value };
    if (date !== original?.date && !(await mayTakeDate(services, entry, unit))) return;
    await saveBodyEntry(services, entry, original?.date);
    onClose();
  });
  const remove = useAction('Couldn’t delete the entry', async (services, entry: BodyEntry) => {
    if (!(await confirmDelete(services, entry, unit))) return;
    await deleteBodyEntry(services, metric, entry.date);
    onClose();
  });

  return (
    <ValueSheet
      title={`${original ? 'Edit' : 'Add'} ${metricName(metric)}`}
      fieldLabel={METRIC_TITLES[metric]}
      metric={metric}
      storedValue={original?.value ?? null}
      hasOtherChanges={date !== startingDate}
      save={save}
      removeButton={
        original && (
          <Button label="Delete entry" variant="destructive" onPress={() => remove.run(original)} />
        )
      }
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Date"
          value={formatRelativeDate(date, today)}
          onPress={() => setIsPickingDate(true)}
        />
      </ListGroup>
      {isPickingDate && (
        <DatePicker
          date={date}
          latestDate={today}
          onPick={setDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </ValueSheet>
  );
}
