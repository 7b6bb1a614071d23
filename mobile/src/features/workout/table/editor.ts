import type { DraftExercise, DraftSet } from '../../../domain/workouts/draft';
import { changeById } from '../../../domain/workouts/exercise-edits';

type Change<Part> = (part: Part) => Part;

/** How the set table changes its workout, running or finished. Rows rely on it staying one object. */
export interface Editor {
  changeExercises(change: Change<DraftExercise[]>): void;
  changeExercise(id: string, change: Change<DraftExercise>): void;
  changeSet(draftExerciseId: string, setId: string, change: Change<DraftSet>): void;
  /** Only a running workout has rests. */
  startRest?(draftExerciseId: string): void;
}

export function createEditor(changeExercises: Editor['changeExercises']): Editor {
  const changeExercise: Editor['changeExercise'] = (id, change) =>
    changeExercises((exercises) => changeById(exercises, id, change));
  const changeSet: Editor['changeSet'] = (draftExerciseId, setId, change) =>
    changeExercise(draftExerciseId, (exercise) => ({
      ...exercise,
      sets: changeById(exercise.sets, setId, change),
    }));
  return { changeExercises, changeExercise, changeSet };
}
