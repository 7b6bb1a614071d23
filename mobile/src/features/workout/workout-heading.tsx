import type { ReactNode } from 'react';

import type { ActiveWorkout } from '../../domain/workouts/draft';
import { doneExercises } from '../../domain/workouts/finish';
import { countSets, volumeKgOf } from '../../domain/workouts/lifting';
import { formatWeight } from '../../ui/format-number';
import { Column } from '../../ui/layout';
import { Stats, type Stat } from '../../ui/stats';
import { SPACE } from '../../ui/tokens';
import { useSettings } from '../shell/use-settings';
import { useStopwatch } from './use-timers';
import { WorkoutName } from './workout-name';

function TickingStats({ startedAtMs, totals }: { startedAtMs: number; totals: Stat[] }): ReactNode {
  return <Stats stats={[{ label: 'Duration', value: useStopwatch(startedAtMs) }, ...totals]} />;
}

export function WorkoutHeading({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { unit } = useSettings();
  const done = doneExercises(workout.exercises);
  const volumeKg = volumeKgOf({ exercises: done, bodyWeightKg: workout.bodyWeightKg });
  return (
    <Column gap="tiny" style={{ paddingHorizontal: SPACE.tiny }}>
      <WorkoutName title={workout.title} />
      <TickingStats
        startedAtMs={workout.startedAtMs}
        totals={[
          { label: 'Volume', value: formatWeight(volumeKg, unit, 0) },
          { label: 'Sets', value: `${countSets(done)} of ${countSets(workout.exercises)}` },
        ]}
      />
    </Column>
  );
}
