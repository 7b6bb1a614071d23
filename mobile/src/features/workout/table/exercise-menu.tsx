import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { draftExercises } from '../../../actions/workouts/draft-exercises';
import type { Exercise } from '../../../domain/exercises/exercise';
import {
  leaveSuperset,
  moveExercise,
  removeExercise,
  supersetWithNext,
} from '../../../domain/workouts/arrangement';
import type { DraftExercise } from '../../../domain/workouts/draft';
import { addWarmUp } from '../../../domain/workouts/exercise-edits';
import { replaceExercise } from '../../../domain/workouts/replacement';
import type { MenuItem } from '../../../ports/dialogs';
import { formatCount } from '../../../ui/format-number';
import { IconButton } from '../../../ui/icon-button';
import { ExercisePicker } from '../../exercises/exercise-picker';
import { HowToSheet } from '../../exercises/how-to-sheet';
import { useServices } from '../../shell/services-context';
import { useAction } from '../../shell/use-action';
import type { Editor } from './editor';

export interface ExerciseMenuProps {
  exercise: DraftExercise;
  /** Its entry in the library, once that has been read. */
  entry: Exercise | undefined;
  index: number;
  isLast: boolean;
  editor: Editor;
  onAddNotes?(): void;
}

export function ExerciseMenu({
  exercise,
  entry,
  index,
  isLast,
  editor,
  onAddNotes,
}: ExerciseMenuProps): ReactNode {
  const { id, name, sets, superset } = exercise;
  const { dialogs, newId } = useServices();
  const [sheet, setSheet] = useState<'howTo' | 'replace' | null>(null);
  const close = (): void => setSheet(null);

  const replace = useAction(
    'Couldn’t replace the exercise',
    async (services, [picked]: [Exercise, ...Exercise[]]) => {
      const [drafted] = await draftExercises(services, [{ exerciseId: picked.id }]);
      if (!drafted) return;
      const replacement = replaceExercise(exercise, drafted);
      editor.changeExercise(id, () => replacement);
    },
  );

  function arranging(label: string, change: (all: DraftExercise[]) => DraftExercise[]): MenuItem {
    return { label, onPress: () => editor.changeExercises(change) };
  }

  function askingIfTicked(label: string, fateOfSets: string, proceed: () => void): MenuItem {
    const doneCount = sets.filter((set) => set.isDone).length;
    const question = {
      title: `${label} ${name}?`,
      message: `Its ${formatCount(doneCount, 'ticked set')} ${fateOfSets}.`,
      confirmLabel: label,
      isDestructive: true,
    };
    return {
      label,
      async onPress() {
        if (doneCount === 0 || (await dialogs.confirm(question))) proceed();
      },
    };
  }

  function showMenu(): void {
    const remove = (): void => editor.changeExercises((all) => removeExercise(all, id));
    const warmUp = (): void => editor.changeExercise(id, (current) => addWarmUp(current, newId()));
    const items = compact<MenuItem | false | undefined>([
      { label: 'How to', onPress: () => setSheet('howTo') },
      onAddNotes && { label: 'Add notes', onPress: onAddNotes },
      { label: 'Add warm-up set', onPress: warmUp },
      !isLast && arranging('Superset with next', (all) => supersetWithNext(all, index)),
      superset !== null && arranging('Leave superset', (all) => leaveSuperset(all, id)),
      index > 0 && arranging('Move up', (all) => moveExercise(all, id, index - 1)),
      !isLast && arranging('Move down', (all) => moveExercise(all, id, index + 1)),
      askingIfTicked('Replace', 'will count for the new exercise', () => setSheet('replace')),
      { ...askingIfTicked('Remove', 'will be lost', remove), isDestructive: true },
    ]);
    dialogs.showMenu({ title: name, items });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={`${name} options`} onPress={showMenu} />
      {sheet === 'howTo' && entry && <HowToSheet exercise={entry} onClose={close} />}
      {sheet === 'replace' && (
        <ExercisePicker title="Replace exercise" onPick={replace.run} onClose={close} />
      )}
    </>
  );
}
