import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { mondayOf, type LocalDate } from '../../domain/calendar';
import { readProgress, type Progress } from '../../storage/log/progress/progress';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { Milestones } from './milestones';
import { StreakCard } from './streak-card';
import { WeeklySets } from './weekly-sets';

function ProgressCards({ progress, today }: { progress: Progress; today: LocalDate }): ReactNode {
  const [firstWeek] = progress.weeks;
  if (!firstWeek) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No progress yet"
        message="Finish a workout to see your sets per muscle, start a streak and earn your first milestone."
      >
        <Button label="Go to Workouts" onPress={() => router.navigate('/workouts')} />
      </EmptyState>
    );
  }
  return (
    <>
      <StreakCard progress={progress} thisMonday={mondayOf(today)} />
      <WeeklySets firstMonday={firstWeek.monday} thisMonday={mondayOf(today)} />
      <Milestones progress={progress} />
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const today = useToday();
  const query = useStored({
    key: ['progress', today],
    topics: ['workouts'],
    read: ({ log }) => readProgress(log, today),
  });
  return (
    <Screen>
      <Loaded query={query}>
        {(progress) => <ProgressCards progress={progress} today={today} />}
      </Loaded>
    </Screen>
  );
}
