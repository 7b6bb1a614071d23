import type { ReactNode } from 'react';

import type { DraftSet } from '../../../domain/workouts/draft';
import { removeSet } from '../../../domain/workouts/exercise-edits';
import { SET_KINDS } from '../../../domain/workouts/workout';
import { SET_KIND_NAMES } from '../../../ui/format-set';
import { Touchable } from '../../../ui/touchable';
import { useServices } from '../../shell/services-context';
import { columns } from './columns';
import type { Editor } from './editor';
import { SetMark } from './set-mark';

interface SetKindButtonProps {
  name: string;
  draftExerciseId: string;
  editor: Editor;
  set: DraftSet;
  mark: string;
}

/** A set's number or letter. A tap offers the other kinds, and removing the set. */
export function SetKindButton({
  name,
  draftExerciseId,
  editor,
  set,
  mark,
}: SetKindButtonProps): ReactNode {
  const { dialogs } = useServices();

  function showMenu(): void {
    const kinds = SET_KINDS.filter((kind) => kind !== set.kind).map((kind) => ({
      label: SET_KIND_NAMES[kind],
      onPress: () => editor.changeSet(draftExerciseId, set.id, (current) => ({ ...current, kind })),
    }));
    const remove = (): void =>
      editor.changeExercise(draftExerciseId, (exercise) => removeSet(exercise, set.id));
    dialogs.showMenu({
      title: name,
      items: [...kinds, { label: 'Remove set', isDestructive: true, onPress: remove }],
    });
  }

  return (
    <Touchable
      aria-label={`${name}: ${SET_KIND_NAMES[set.kind]}`}
      onPress={showMenu}
      style={columns.button}
    >
      <SetMark kind={set.kind} mark={mark} />
    </Touchable>
  );
}
