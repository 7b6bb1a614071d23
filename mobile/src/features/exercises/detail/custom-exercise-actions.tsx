import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  removeCustomExercise,
  restoreCustomExercise,
} from '../../../actions/exercises/custom-exercises';
import type { ExerciseDetail } from '../../../storage/log/library/exercise-detail';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { useAction } from '../../shell/use-action';
import { ExerciseEditor } from '../exercise-editor';

export function CustomExerciseActions({ detail }: { detail: ExerciseDetail }): ReactNode {
  const { exercise, isRemoved, workoutCount } = detail;
  const [isEditing, setIsEditing] = useState(false);
  const restore = useAction('Couldn’t restore the exercise', restoreCustomExercise);
  const remove = useAction('Couldn’t remove the exercise', async (services) => {
    const isConfirmed = await services.dialogs.confirm({
      title: `Remove ${exercise.name}?`,
      message: 'It leaves the library. Your workouts, records and templates keep it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeCustomExercise(services, exercise);
    router.back();
  });

  return (
    <>
      <ListGroup>
        <ListRow icon="create-outline" title="Edit exercise" onPress={() => setIsEditing(true)} />
        {isRemoved ? (
          <ListRow
            icon="arrow-undo-outline"
            title="Restore to library"
            onPress={() => restore.run(exercise)}
          />
        ) : (
          <ListRow
            isDestructive
            icon="trash-outline"
            title="Remove from library"
            onPress={remove.run}
          />
        )}
      </ListGroup>
      {isEditing && (
        <ExerciseEditor
          exercise={exercise}
          hasHistory={workoutCount > 0}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
