import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalDate } from '../../../domain/calendar';
import {
  readPastExercises,
  type PastExercise,
} from '../../../storage/log/workouts/exercise-history';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { formatRelativeDate } from '../../../ui/format-time';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { Loaded } from '../../shell/loaded';
import { useServices } from '../../shell/services-context';
import { following } from '../../shell/use-stored';
import { useToday } from '../../shell/use-today';
import { DoneSets } from '../../workouts/workout-exercises';

const PAGE_SIZE = 20;

function PastWorkoutCard({ past, today }: { past: PastExercise; today: LocalDate }): ReactNode {
  return (
    <Column style={{ paddingTop: SPACE.medium }}>
      <Card onPress={() => router.push(`/workout/${past.workoutId}`)}>
        <Row wrap justify="space-between">
          <Text variant="strong">{past.title}</Text>
          <Text variant="caption" color="textMuted">
            {formatRelativeDate(past.date, today)}
          </Text>
        </Row>
        {past.notes !== '' && <Text color="textMuted">{past.notes}</Text>}
        <DoneSets exercise={past} />
      </Card>
    </Column>
  );
}

function NoHistory(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="time-outline"
        title="No history yet"
        message="Add this exercise to a workout, and its sets will show here."
      />
    </Screen>
  );
}

export function PastWorkouts({ exerciseId }: { exerciseId: string }): ReactNode {
  const { log } = useServices();
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.huge;
  const query = useInfiniteQuery({
    queryKey: ['pastExercises', exerciseId],
    queryFn: ({ pageParam }) =>
      readPastExercises(log, exerciseId, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    meta: following(['workouts']),
  });
  return (
    <Loaded query={query}>
      {({ pages }) =>
        pages.flat().length === 0 ? (
          <NoHistory />
        ) : (
          <FlashList
            data={pages.flat()}
            extraData={today}
            keyExtractor={({ workoutId, position }) => `${workoutId} ${position}`}
            renderItem={({ item }) => <PastWorkoutCard past={item} today={today} />}
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            contentContainerStyle={{ paddingHorizontal: SPACE.large, paddingBottom }}
          />
        )
      }
    </Loaded>
  );
}
