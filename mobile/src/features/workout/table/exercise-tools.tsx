import { useState, type ReactNode } from 'react';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { copyLastTime } from '../../../domain/workouts/exercise-edits';
import { USUAL_BARS } from '../../../domain/workouts/plates';
import type { SetLine } from '../../../domain/workouts/set-lines';
import type { LoggedSet } from '../../../domain/workouts/workout';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { useServices } from '../../shell/services-context';
import type { Editor } from './editor';
import { PlatesSheet } from './plates-sheet';
import { RestTimeChip } from './rest-time-chip';

interface ExerciseToolsProps {
  exercise: DraftExercise;
  lastSets: LoggedSet[];
  lines: SetLine[];
  editor: Editor;
}

function nextWeightKg(lines: SetLine[]): number | null {
  const next = lines.find(({ set }) => !set.isDone) ?? lines.at(-1);
  return next?.set.weightKg ?? next?.ghost.weightKg ?? null;
}

/** What helps between sets. A finished workout that is being corrected has no use for it. */
export function ExerciseTools({
  exercise,
  lastSets,
  lines,
  editor,
}: ExerciseToolsProps): ReactNode {
  const { newId } = useServices();
  const [showsPlates, setShowsPlates] = useState(false);
  if (!editor.startRest) return null;

  const usualBar = USUAL_BARS[exercise.equipment];
  const copyLast = (): void =>
    editor.changeExercise(exercise.id, (current) => copyLastTime(current, lastSets, newId));
  return (
    <>
      <Row wrap style={{ rowGap: 0 }}>
        <RestTimeChip exercise={exercise} editor={editor} />
        {lastSets.length > 0 && <Chip label="Copy last" onPress={copyLast} />}
        {usualBar && <Chip label="Plates" onPress={() => setShowsPlates(true)} />}
      </Row>
      {usualBar && showsPlates && (
        <PlatesSheet
          weightKg={nextWeightKg(lines)}
          usualBar={usualBar}
          onClose={() => setShowsPlates(false)}
        />
      )}
    </>
  );
}
