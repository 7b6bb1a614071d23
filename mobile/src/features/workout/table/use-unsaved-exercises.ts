import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { useDiscardGuard } from '../../shell/use-discard-guard';
import { createEditor, type Editor } from './editor';

interface UnsavedExercises {
  exercises: DraftExercise[];
  editor: Editor;
  isLeaving: boolean;
  /** Goes back without a question. Call it once the form is saved. */
  leave(): void;
}

/** The exercises of a form that has a Save button. Leaving with changes asks first. */
export function useUnsavedExercises(
  makeOriginal: () => DraftExercise[],
  hasOtherChanges: boolean,
): UnsavedExercises {
  const [original] = useState(makeOriginal);
  const [exercises, setExercises] = useState(original);
  const [editor] = useState(() => createEditor(setExercises));
  const [isLeaving, setIsLeaving] = useState(false);

  useDiscardGuard((hasOtherChanges || exercises !== original) && !isLeaving);
  // Going back has to wait for the render that lifts the guard.
  useEffect(() => {
    if (isLeaving) router.back();
  }, [isLeaving]);

  return { exercises, editor, isLeaving, leave: () => setIsLeaving(true) };
}
