import type { DraftExercise } from '../../domain/workouts/draft';
import type { Dialogs } from '../../ports/dialogs';
import { formatCount } from '../../ui/format-number';

/** Only ticked sets enter the history, so this asks first if there are others. */
export async function confirmLeavingOut(
  dialogs: Dialogs,
  exercises: DraftExercise[],
  verb: 'Finish' | 'Save',
): Promise<boolean> {
  const unticked = exercises.flatMap((exercise) => exercise.sets).filter((set) => !set.isDone);
  if (unticked.length === 0) return true;
  return dialogs.confirm({
    title: `${verb} this workout?`,
    message: `${formatCount(unticked.length, 'set')} without a tick will be left out.`,
    confirmLabel: verb,
    cancelLabel: 'Keep going',
  });
}
