import type { SharedSession, SharedSet } from '@baseline/contract/shared-items';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LoggingKind } from '../../../domain/exercises/exercise';
import type { WeightUnit } from '../../../domain/units';
import { minuteOfDayAt } from '../../../domain/zoned-time';
import { formatNumber } from '../../../ui/format-number';
import { formatSetWithUnit, SET_KIND_NAMES } from '../../../ui/format-set';
import { formatClockTime, formatDate } from '../../../ui/format-time';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useServices } from '../../shell/services-context';
import { useSettings } from '../../shell/use-settings';

function describeSet(set: SharedSet, logging: LoggingKind, unit: WeightUnit): string {
  const values = formatSetWithUnit(set, logging, unit);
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
      {session.exercises.map(({ name, logging, sets }, position) => (
        <Column key={position} accessible gap="hair">
          <Text variant="label">{name}</Text>
          <Row wrap gap="hair">
            {sets.map((set, setPosition) => (
              <Text key={setPosition} style={styles.set} variant="caption" color="textMuted">
                {describeSet(set, logging, unit)}
              </Text>
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  set: { marginRight: SPACE.large },
});
