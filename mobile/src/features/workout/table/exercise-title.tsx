import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { NamedExercise } from '../../../domain/workouts/workout';
import { Badge } from '../../../ui/badge';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ExerciseStill } from '../../exercises/exercise-still';

interface ExerciseTitleProps {
  exercise: NamedExercise;
  animationKey: string | null;
  supersetLetter: string | null;
}

/** Leads to the exercise's records and history. */
export function ExerciseTitle({
  exercise,
  animationKey,
  supersetLetter,
}: ExerciseTitleProps): ReactNode {
  return (
    <Touchable role="link" onPress={() => router.navigate(`/exercises/${exercise.exerciseId}`)}>
      <Row gap="medium">
        <ExerciseStill exercise={{ animationKey }} size={MIN_TOUCH_SIZE} />
        <Column grow gap="hair" align="flex-start">
          <Text variant="strong">{exercise.name}</Text>
          {supersetLetter !== null && <Badge label={`Superset ${supersetLetter}`} icon="link" />}
        </Column>
      </Row>
    </Touchable>
  );
}
