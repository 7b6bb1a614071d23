import { memo, useState, type ReactNode } from 'react';

import { addSet } from '../../../domain/workouts/exercise-edits';
import { setLinesOf, type ExercisePast } from '../../../domain/workouts/set-lines';
import { Text } from '../../../ui/text';
import { useServices } from '../../shell/services-context';
import { ExerciseCard } from './exercise-card';
import type { ExerciseMenuProps } from './exercise-menu';
import { ExerciseNotes } from './exercise-notes';
import { ExerciseTools } from './exercise-tools';
import { SetTable } from './set-table';

interface ExerciseBlockProps extends Omit<ExerciseMenuProps, 'onAddNotes'> {
  past: ExercisePast;
  bodyWeightKg: number | null;
  supersetLetter: string | null;
}

function PlainExerciseBlock({ past, bodyWeightKg, ...cardProps }: ExerciseBlockProps): ReactNode {
  const { exercise, editor } = cardProps;
  const { newId } = useServices();
  const [hasNotes, setHasNotes] = useState(exercise.notes !== '');
  const lines = setLinesOf(exercise, past, bodyWeightKg);
  const tools = (
    <>
      {past.lastNotes !== '' && past.lastNotes !== exercise.notes && (
        <Text variant="caption" color="textMuted">
          Last note: {past.lastNotes}
        </Text>
      )}
      {hasNotes && <ExerciseNotes exercise={exercise} editor={editor} />}
      <ExerciseTools exercise={exercise} lastSets={past.lastSets} lines={lines} editor={editor} />
    </>
  );
  return (
    <ExerciseCard
      {...cardProps}
      tools={tools}
      onAddNotes={hasNotes ? undefined : () => setHasNotes(true)}
      onAddSet={() => editor.changeExercise(exercise.id, (current) => addSet(current, newId()))}
    >
      <SetTable exercise={exercise} lines={lines} editor={editor} />
    </ExerciseCard>
  );
}

export const ExerciseBlock = memo(PlainExerciseBlock);
