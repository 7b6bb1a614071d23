import { useState, type ReactNode } from 'react';

import type { Exercise } from '../../../domain/exercises/exercise';
import { Button } from '../../../ui/button';
import { ExercisePicker } from '../../exercises/exercise-picker';

interface AddExerciseButtonProps {
  /** With no exercise yet, adding one is the screen's main action. */
  isFirst?: boolean;
  onPick(exercises: Exercise[]): void;
}

export function AddExerciseButton({ isFirst, onPick }: AddExerciseButtonProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        label="Add exercise"
        icon="add"
        variant={isFirst ? 'primary' : 'secondary'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ExercisePicker
          title="Add exercise"
          canPickSeveral
          onPick={onPick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
