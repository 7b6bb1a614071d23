import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { supersetLetter } from '../../domain/workouts/arrangement';
import { markOf } from '../../domain/workouts/set-lines';
import type { LoggedExercise } from '../../domain/workouts/workout';
import type { NamedWorkout } from '../../storage/log/workouts/workout-reports';
import { Card } from '../../ui/card';
import { formatNumber } from '../../ui/format-number';
import { formatSetWithUnit } from '../../ui/format-set';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { useSettings } from '../shell/use-settings';
import { ExerciseTitle } from '../workout/table/exercise-title';
import { SetMark } from '../workout/table/set-mark';

export function DoneSets({ exercise: { sets, logging } }: { exercise: LoggedExercise }): ReactNode {
  const { unit } = useSettings();
  return (
    <Column>
      {sets.map((set, index) => (
        <Row key={index} accessible gap="medium">
          <Column align="center" style={styles.mark}>
            <SetMark kind={set.kind} mark={markOf(set, sets.slice(0, index))} />
          </Column>
          <Column grow>
            <Text>{formatSetWithUnit(set, logging, unit)}</Text>
          </Column>
          {set.rpe !== null && (
            <Text variant="caption" color="textMuted">
              RPE {formatNumber(set.rpe, 1)}
            </Text>
          )}
        </Row>
      ))}
    </Column>
  );
}

export function WorkoutExercises({ workout: { exercises } }: { workout: NamedWorkout }): ReactNode {
  return (
    <Section title="Exercises">
      {exercises.map((exercise, position) => (
        <Card key={position}>
          <ExerciseTitle
            exercise={exercise}
            animationKey={exercise.animationKey}
            supersetLetter={supersetLetter(exercises, exercise)}
          />
          {exercise.notes !== '' && <Text color="textMuted">{exercise.notes}</Text>}
          <DoneSets exercise={exercise} />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  mark: { width: MIN_TOUCH_SIZE },
});
