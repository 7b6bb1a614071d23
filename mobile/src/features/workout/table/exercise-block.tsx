import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Exercise } from '../../../domain/exercises/exercise';
import type { DraftExercise } from '../../../domain/workouts/draft';
import { addSet } from '../../../domain/workouts/exercise-edits';
import { setLinesOf, type ExercisePast } from '../../../domain/workouts/set-lines';
import { MAX_NOTES_LENGTH } from '../../../domain/workouts/workout';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TYPE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { useServices } from '../../shell/services-context';
import type { Editor } from './editor';
import { ExerciseMenu } from './exercise-menu';
import { ExerciseTitle } from './exercise-title';
import { ExerciseTools } from './exercise-tools';
import { SetTable } from './set-table';

interface ExerciseBlockProps {
  exercise: DraftExercise;
  /** Its entry in the library, once that has been read. */
  entry: Exercise | undefined;
  past: ExercisePast;
  bodyWeightKg: number | null;
  supersetLetter: string | null;
  index: number;
  isLast: boolean;
  editor: Editor;
}

function PlainExerciseBlock(props: ExerciseBlockProps): ReactNode {
  const { exercise, entry, past, bodyWeightKg, supersetLetter, index, isLast, editor } = props;
  const { newId } = useServices();
  const colors = useColors();
  const [hasNotes, setHasNotes] = useState(exercise.notes !== '');
  const lines = setLinesOf(exercise, past, bodyWeightKg);
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Row gap="none" style={styles.top}>
        <Column grow>
          <ExerciseTitle
            exercise={exercise}
            animationKey={entry?.animationKey ?? null}
            supersetLetter={supersetLetter}
          />
        </Column>
        <ExerciseMenu
          exercise={exercise}
          entry={entry}
          index={index}
          isLast={isLast}
          editor={editor}
          onAddNotes={hasNotes ? undefined : () => setHasNotes(true)}
        />
      </Row>
      <View style={styles.inset}>
        {hasNotes && (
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
        )}
        <ExerciseTools exercise={exercise} lastSets={past.lastSets} lines={lines} editor={editor} />
      </View>
      <SetTable exercise={exercise} lines={lines} editor={editor} />
      <Button
        label="Add set"
        spokenLabel={`Add set to ${exercise.name}`}
        icon="add"
        variant="plain"
        onPress={() => editor.changeExercise(exercise.id, (current) => addSet(current, newId()))}
      />
    </View>
  );
}

export const ExerciseBlock = memo(PlainExerciseBlock);

const styles = StyleSheet.create({
  // Six thumb-sized columns need more width than a card has on a small phone.
  card: {
    marginHorizontal: -SPACE.small,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    paddingBottom: SPACE.tiny,
  },
  top: { paddingTop: SPACE.medium, paddingLeft: SPACE.medium, paddingBottom: SPACE.tiny },
  inset: { paddingHorizontal: SPACE.medium },
  notes: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACE.tiny,
    padding: SPACE.medium,
    borderRadius: RADIUS.field,
    fontSize: TYPE.label.fontSize,
  },
});
