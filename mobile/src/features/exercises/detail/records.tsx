import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RECORD_KINDS, type PersonalRecord } from '../../../domain/workouts/records';
import type { ExerciseDetail } from '../../../storage/log/library/exercise-detail';
import { EmptyState } from '../../../ui/empty-state';
import { formatRecord, RECORD_NAMES } from '../../../ui/format-set';
import { formatDate } from '../../../ui/format-time';
import { ListRow } from '../../../ui/list-row';
import { PagedGroup } from '../../../ui/paged-group';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { useSettings } from '../../shell/use-settings';
import { TrendCard } from './trend-card';

const RECORDS_PER_PAGE = 15;

function RecordList({ records }: { records: PersonalRecord[] }): ReactNode {
  const { unit } = useSettings();
  return (
    <PagedGroup items={records} pageSize={RECORDS_PER_PAGE}>
      {({ kind, value, date, workoutId }) => (
        <ListRow
          key={`${workoutId} ${kind}`}
          title={RECORD_NAMES[kind]}
          subtitle={formatDate(date, 'full')}
          value={formatRecord(kind, value, unit)}
          onPress={() => router.push(`/workout/${workoutId}`)}
        />
      )}
    </PagedGroup>
  );
}

export function Records({ detail }: { detail: ExerciseDetail }): ReactNode {
  const { exercise, records, trend } = detail;
  if (records.length === 0) {
    const message =
      exercise.logging === 'distance'
        ? 'Distance exercises keep no records. Your sets are under History.'
        : 'Finish a workout with this exercise to set your first ones.';
    return <EmptyState icon="trophy-outline" title="No records yet" message={message} />;
  }

  const standing = RECORD_KINDS.flatMap(
    (kind) => records.find((record) => record.kind === kind) ?? [],
  );
  const beaten = records.filter((record) => !standing.includes(record));
  const countsBodyWeight =
    exercise.bodyWeightShare > 0 && standing.some((record) => record.kind === 'heaviestKg');
  return (
    <Screen>
      {trend && <TrendCard trend={trend} />}
      <Section
        title="Personal records"
        footnote={countsBodyWeight ? 'Weights include the body weight you lifted.' : undefined}
      >
        <RecordList records={standing} />
      </Section>
      {beaten.length > 0 && (
        <Section title="Earlier records">
          <RecordList records={beaten} />
        </Section>
      )}
    </Screen>
  );
}
