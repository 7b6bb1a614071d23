import type { ReactNode } from 'react';

import { countSets, volumeKgOf } from '../../domain/workouts/lifting';
import { startMinuteOf } from '../../domain/workouts/revision';
import { durationMinOf, type Workout } from '../../domain/workouts/workout';
import { Card } from '../../ui/card';
import { formatNumber, formatWeight } from '../../ui/format-number';
import { formatClockTime, formatDuration, formatRelativeDate } from '../../ui/format-time';
import { Column } from '../../ui/layout';
import { Stats } from '../../ui/stats';
import { Text } from '../../ui/text';
import { useSettings } from '../shell/use-settings';
import { useToday } from '../shell/use-today';

export function WorkoutOverview({ workout }: { workout: Workout }): ReactNode {
  const { unit } = useSettings();
  const today = useToday();
  const durationMin = durationMinOf(workout);
  return (
    <Card>
      <Column gap="hair">
        <Text role="heading" variant="title">
          {workout.title}
        </Text>
        <Text color="textMuted">
          {formatRelativeDate(workout.date, today)} · {formatClockTime(startMinuteOf(workout))}
          {workout.importId !== null && ' · Imported'}
        </Text>
      </Column>
      <Stats
        stats={[
          { label: 'Duration', value: durationMin === null ? '–' : formatDuration(durationMin) },
          { label: 'Volume', value: formatWeight(volumeKgOf(workout), unit, 0) },
          { label: 'Sets', value: formatNumber(countSets(workout.exercises)) },
        ]}
      />
      {workout.notes !== '' && <Text>{workout.notes}</Text>}
    </Card>
  );
}
