import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { Improvement } from '../../domain/workouts/records';
import type { WorkoutReport } from '../../storage/log/workouts/workout-reports';
import { Card } from '../../ui/card';
import { formatRecord, RECORD_NAMES } from '../../ui/format-set';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useSettings } from '../shell/use-settings';

function RecordCard({ name, records }: { name: string; records: Improvement[] }): ReactNode {
  const { unit } = useSettings();
  if (records.length === 0) return null;
  return (
    <Card>
      <Row>
        <Icon name="trophy" color="warning" />
        <Text variant="strong">{name}</Text>
      </Row>
      {records.map(({ kind, value, previousValue }) => (
        <Row key={kind} accessible wrap justify="space-between">
          <Column gap="none">
            <Text>{RECORD_NAMES[kind]}</Text>
            <Text variant="caption" color="textMuted">
              Up from {formatRecord(kind, previousValue, unit)}
            </Text>
          </Column>
          <Text variant="figure">{formatRecord(kind, value, unit)}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function WorkoutRecords({
  workout: { exercises, records },
}: {
  workout: WorkoutReport;
}): ReactNode {
  if (records.length === 0) return null;
  return (
    <Section title="New records">
      {uniqBy(exercises, (exercise) => exercise.exerciseId).map(({ exerciseId, name }) => (
        <RecordCard
          key={exerciseId}
          name={name}
          records={records.filter((record) => record.exerciseId === exerciseId)}
        />
      ))}
    </Section>
  );
}
