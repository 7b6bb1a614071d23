import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  readExerciseDetail,
  type ExerciseDetail,
} from '../../../storage/log/library/exercise-detail';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { Loaded } from '../../shell/loaded';
import { useStored } from '../../shell/use-stored';
import { HowTo } from '../how-to';
import { CustomExerciseActions } from './custom-exercise-actions';
import { PastWorkouts } from './past-workouts';
import { Records } from './records';

const PAGES = [
  { value: 'howTo', label: 'How to' },
  { value: 'records', label: 'Records' },
  { value: 'history', label: 'History' },
] as const;

/** The header has one line, and the end of a name is often what tells two exercises apart. */
const LONGEST_NAME_IN_HEADER = 26;

function Detail({ detail }: { detail: ExerciseDetail }): ReactNode {
  const [page, setPage] = useState<(typeof PAGES)[number]['value']>('howTo');
  const { exercise } = detail;
  const fitsHeader = exercise.name.length <= LONGEST_NAME_IN_HEADER;
  return (
    <Column grow gap="tiny">
      <Header title={fitsHeader ? exercise.name : 'Exercise'} />
      <Column style={{ paddingHorizontal: SPACE.large }}>
        {!fitsHeader && (
          <Text role="heading" variant="heading">
            {exercise.name}
          </Text>
        )}
        <SegmentedControl label="Page" options={PAGES} value={page} onChange={setPage} />
      </Column>
      {page === 'howTo' && (
        <Screen>
          <HowTo exercise={exercise} />
          {exercise.isCustom && <CustomExerciseActions detail={detail} />}
        </Screen>
      )}
      {page === 'records' && <Records detail={detail} />}
      {page === 'history' && <PastWorkouts exerciseId={exercise.id} />}
    </Column>
  );
}

export function ExerciseDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStored({
    key: ['exerciseDetail', id],
    topics: ['exercises', 'workouts'],
    read: ({ log }) => readExerciseDetail(log, id),
  });
  const notFound = (
    <EmptyState icon="search" title="Exercise not found" message="It is not in your library.">
      <Button label="Browse exercises" onPress={() => router.dismissTo('/exercises')} />
    </EmptyState>
  );
  return (
    <Loaded query={query}>{(detail) => (detail ? <Detail detail={detail} /> : notFound)}</Loaded>
  );
}
