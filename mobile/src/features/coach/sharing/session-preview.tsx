import type { SharedSession, SharedSet } from '@baseline/contract/shared-items';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { WeightUnit } from '../../../domain/units';
import { minuteOfDayAt } from '../../../domain/zoned-time';
import { formatNumber } from '../../../ui/format-number';
import { formatSet, SET_KIND_NAMES } from '../../../ui/format-set';
import { formatClockTime, formatDate } from '../../../ui/format-time';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useServices } from '../../shell/services-context';
import { useSettings } from '../../shell/use-settings';

function describeSet(set: SharedSet, unit: WeightUnit): string {
  const values = formatSet(set, 'weight_reps', unit);
  const remarks = compact([
    set.kind !== 'working' && SET_KIND_NAMES[set.kind].toLowerCase(),
    set.rpe !== null && `RPE ${formatNumber(set.rpe, 1)}`,
  ]);
  return remarks.length > 0 ? `${values} (${remarks.join(', ')})` : values;
}

/** Shows every field of a session as it is sent. */
export function SessionPreview({ session }: { session: SharedSession }): ReactNode {
  const { unit } = useSettings();
  const zone = useServices().clock.zone();
  const [start, end] = [session.startedAt, session.endedAt].map((instant) =>
    formatClockTime(minuteOfDayAt(Date.parse(instant), zone)),
  );
  return (
    <>
      <Column gap="hair">
        <Text variant="strong">{session.title}</Text>
        <Text variant="caption" color="textMuted">
          {formatDate(session.date, 'full')} · {start}–{end}
        </Text>
      </Column>
      {session.exercises.map(({ name, sets }, position) => (
        <Column key={position} accessible gap="hair">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textMuted">
            {sets.map((set) => describeSet(set, unit)).join('; ')}
          </Text>
        </Column>
      ))}
    </>
  );
}
