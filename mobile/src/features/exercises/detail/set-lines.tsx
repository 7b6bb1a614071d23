import type { ReactNode } from 'react';

import type { LoggedExercise } from '../../../domain/workouts/workout';
import { formatSet } from '../../../ui/format-set';
import { Text } from '../../../ui/text';
import { useSettings } from '../../shell/use-settings';

export function SetLines({ exercise }: { exercise: LoggedExercise }): ReactNode {
  const { unit } = useSettings();
  return exercise.sets.map((set, index) => (
    <Text key={index}>{formatSet(set, exercise.logging, unit)}</Text>
  ));
}
