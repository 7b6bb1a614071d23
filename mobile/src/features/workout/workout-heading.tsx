import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { editActiveWorkout } from '../../actions/workouts/edit-active-workout';
import type { ActiveWorkout } from '../../domain/workouts/draft';
import { doneExercises, UNTITLED } from '../../domain/workouts/finish';
import { countSets, volumeKgOf } from '../../domain/workouts/lifting';
import { MAX_TITLE_LENGTH } from '../../domain/workouts/workout';
import { formatWeight } from '../../ui/format-number';
import { Column } from '../../ui/layout';
import { Stats, type Stat } from '../../ui/stats';
import { MIN_TOUCH_SIZE, SPACE, TYPE } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useServices } from '../shell/services-context';
import { useSettings } from '../shell/use-settings';
import { useStopwatch } from './use-timers';

function TickingStats({ startedAtMs, totals }: { startedAtMs: number; totals: Stat[] }): ReactNode {
  return <Stats stats={[{ label: 'Duration', value: useStopwatch(startedAtMs) }, ...totals]} />;
}

export function WorkoutHeading({ workout }: { workout: ActiveWorkout }): ReactNode {
  const services = useServices();
  const colors = useColors();
  const { unit } = useSettings();
  const done = doneExercises(workout.exercises);
  const volumeKg = volumeKgOf({ exercises: done, bodyWeightKg: workout.bodyWeightKg });
  return (
    <Column gap="none" style={styles.heading}>
      <TextInput
        aria-label="Workout name"
        value={workout.title}
        placeholder={UNTITLED}
        placeholderTextColor={colors.textMuted}
        onChangeText={(title) => editActiveWorkout(services, () => ({ title }))}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        style={[styles.title, { color: colors.text }]}
      />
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

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.tiny },
  title: { ...TYPE.title, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
