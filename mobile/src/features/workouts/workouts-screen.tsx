import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_OUTLINE, outlineToRepeat } from '../../domain/workouts/outline';
import { readWorkoutsPage, WORKOUTS_PER_PAGE } from '../../storage/log/workouts/workout-reports';
import type { WorkoutCursor } from '../../storage/log/workouts/workouts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { Loaded } from '../shell/loaded';
import { useServices } from '../shell/services-context';
import { following } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { useStartWorkout } from '../workout/use-start-workout';
import { WorkoutCard } from './workout-card';

function WaysToStart({
  hasHistory,
  onStartEmpty,
}: {
  hasHistory: boolean;
  onStartEmpty(): void;
}): ReactNode {
  return (
    <Column gap="medium">
      <Button label="Start empty workout" icon="add" onPress={onStartEmpty} />
      <ListGroup>
        <ListRow
          title="Start from template"
          icon="albums-outline"
          onPress={() => router.navigate('/templates')}
        />
        <ListRow
          title="Exercise library"
          icon="search-outline"
          onPress={() => router.navigate('/exercises')}
        />
      </ListGroup>
      {hasHistory && (
        <Text role="heading" variant="heading" style={styles.heading}>
          History
        </Text>
      )}
    </Column>
  );
}

function NoWorkouts(): ReactNode {
  return (
    <EmptyState
      icon="barbell-outline"
      title="No workouts yet"
      message="Start one above, or bring your history from Strong, Hevy or FitNotes."
    >
      <Button
        label="Import workouts"
        variant="secondary"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function WorkoutsScreen(): ReactNode {
  const { log } = useServices();
  const today = useToday();
  const start = useStartWorkout();
  const history = useInfiniteQuery({
    queryKey: ['workouts'],
    meta: following(['workouts', 'exercises']),
    queryFn: ({ pageParam }: { pageParam: WorkoutCursor | undefined }) =>
      readWorkoutsPage(log, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page.length === WORKOUTS_PER_PAGE ? page.at(-1) : undefined),
    select: ({ pages }) => pages.flat(),
  });
  return (
    <Loaded query={history}>
      {(workouts) => (
        <FlashList
          data={workouts}
          extraData={today}
          keyExtractor={(workout) => workout.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <WorkoutCard
                workout={item}
                today={today}
                onRepeat={() => start.run(outlineToRepeat(item))}
              />
            </View>
          )}
          ListHeaderComponent={
            <WaysToStart
              hasHistory={workouts.length > 0}
              onStartEmpty={() => start.run(EMPTY_OUTLINE)}
            />
          }
          ListEmptyComponent={NoWorkouts}
          onEndReached={() =>
            history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
          }
          // It would scroll a workout that was just finished out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.large, paddingVertical: SPACE.small },
  heading: { padding: SPACE.small, paddingLeft: SPACE.tiny },
  item: { paddingBottom: SPACE.medium },
});
