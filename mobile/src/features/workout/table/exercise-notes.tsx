import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { MAX_NOTES_LENGTH } from '../../../domain/workouts/workout';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TYPE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import type { Editor } from './editor';

interface ExerciseNotesProps {
  exercise: DraftExercise;
  editor: Editor;
}

export function ExerciseNotes({ exercise, editor }: ExerciseNotesProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholder="Notes"
      placeholderTextColor={colors.textMuted}
      aria-label={`${exercise.name} notes`}
      value={exercise.notes}
      onChangeText={(notes) =>
        editor.changeExercise(exercise.id, (current) => ({ ...current, notes }))
      }
      maxLength={MAX_NOTES_LENGTH}
      autoFocus={exercise.notes === ''}
      multiline
      style={[styles.notes, { color: colors.text, backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  notes: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACE.medium,
    borderRadius: RADIUS.field,
    fontSize: TYPE.label.fontSize,
  },
});
