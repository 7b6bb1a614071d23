import { memo, type ReactNode } from 'react';

import { repeatLastSet } from '../../../domain/templates/editing';
import type { DraftExercise } from '../../../domain/workouts/draft';
import { readExercise } from '../../../storage/log/library/exercises';
import { Row } from '../../../ui/layout';
import { useServices } from '../../shell/services-context';
import { useStored } from '../../shell/use-stored';
import type { Editor } from '../../workout/table/editor';
import { ExerciseCard } from '../../workout/table/exercise-card';
import { RestTimeChip } from '../../workout/table/rest-time-chip';
import { PlannedSets } from './planned-sets';

interface PlannedExerciseProps {
  exercise: DraftExercise;
  supersetLetter: string | null;
  index: number;
  isLast: boolean;
  editor: Editor;
}

function PlainPlannedExercise(props: PlannedExerciseProps): ReactNode {
  const { exercise, editor } = props;
  const { newId } = useServices();
  const { data: entry } = useStored({
    key: ['exercise', exercise.exerciseId],
    topics: ['exercises'],
    read: ({ log }) => readExercise(log, exercise.exerciseId),
  });
  return (
    <ExerciseCard
      {...props}
      entry={entry ?? undefined}
      tools={
        <Row>
          <RestTimeChip exercise={exercise} editor={editor} />
        </Row>
      }
      onAddSet={() =>
        editor.changeExercise(exercise.id, (current) => repeatLastSet(current, newId()))
      }
    >
      <PlannedSets exercise={exercise} editor={editor} />
    </ExerciseCard>
  );
}

export const PlannedExercise = memo(PlainPlannedExercise);
