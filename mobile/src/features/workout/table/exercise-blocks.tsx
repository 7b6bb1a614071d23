import type { ReactNode } from 'react';

import { draftExercises } from '../../../actions/workouts/draft-exercises';
import type { Exercise } from '../../../domain/exercises/exercise';
import { supersetLetter } from '../../../domain/workouts/arrangement';
import type { DraftExercise } from '../../../domain/workouts/draft';
import { readExerciseFacts } from '../../../storage/log/workouts/exercise-facts';
import { EmptyState } from '../../../ui/empty-state';
import { LoadingState } from '../../../ui/loading-state';
import { Loaded } from '../../shell/loaded';
import { useAction } from '../../shell/use-action';
import { useStored } from '../../shell/use-stored';
import { AddExerciseButton } from './add-exercise-button';
import type { Editor } from './editor';
import { ExerciseBlock } from './exercise-block';

interface ExerciseBlocksProps {
  exercises: DraftExercise[];
  startedAtMs: number;
  bodyWeightKg: number | null;
  editor: Editor;
}

/** A workout's exercises with their set tables, for logging it and for correcting it. */
export function ExerciseBlocks({
  exercises,
  startedAtMs,
  bodyWeightKg,
  editor,
}: ExerciseBlocksProps): ReactNode {
  const slots = exercises.map(({ id, exerciseId }) => ({ id, exerciseId }));
  const query = useStored({
    key: ['exercise-facts', slots, startedAtMs],
    topics: ['workouts', 'exercises'],
    read: ({ log }) => readExerciseFacts(log, slots, startedAtMs),
  });
  const add = useAction('Couldn’t add the exercise', async (services, picked: Exercise[]) => {
    const outlines = picked.map(({ id }) => ({ exerciseId: id }));
    const added = await draftExercises(services, outlines);
    editor.changeExercises((current) => [...current, ...added]);
  });

  if (exercises.length === 0) {
    return (
      <EmptyState
        icon="barbell-outline"
        title="Ready when you are"
        message="Add an exercise to log your first set."
      >
        <AddExerciseButton isFirst onPick={add.run} />
      </EmptyState>
    );
  }
  return (
    <>
      <Loaded query={query}>
        {(facts) =>
          exercises.map((exercise, index) => {
            // One that was just added waits for its past, since a tick takes its numbers from there.
            const known = facts[exercise.id];
            if (!known) return <LoadingState key={exercise.id} />;
            return (
              <ExerciseBlock
                key={exercise.id}
                exercise={exercise}
                entry={known.entry}
                past={known.past}
                bodyWeightKg={bodyWeightKg}
                supersetLetter={supersetLetter(exercises, exercise)}
                index={index}
                isLast={index === exercises.length - 1}
                editor={editor}
              />
            );
          })
        }
      </Loaded>
      <AddExerciseButton onPick={add.run} />
    </>
  );
}
