import { useState, type ReactNode } from 'react';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { copyLastTime } from '../../../domain/workouts/exercise-edits';
import { PLATE_LOADED_EQUIPMENT } from '../../../domain/workouts/plates';
import type { SetLine } from '../../../domain/workouts/set-lines';
import type { LoggedSet } from '../../../domain/workouts/workout';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { useServices } from '../../shell/services-context';
import type { Editor } from './editor';
import { PlatesSheet } from './plates-sheet';
import { formatRestTime, RestTimeSheet } from './rest-time-sheet';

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
  const [sheet, setSheet] = useState<'rest' | 'plates' | null>(null);
  if (!editor.startRest) return null;

  const close = (): void => setSheet(null);
  const copyLast = (): void =>
    editor.changeExercise(exercise.id, (current) => copyLastTime(current, lastSets, newId));
  const setRest = (restSeconds: number): void =>
    editor.changeExercise(exercise.id, (current) => ({ ...current, restSeconds }));
  return (
    <>
      <Row wrap style={{ rowGap: 0 }}>
        <Chip
          label={`Rest ${formatRestTime(exercise.restSeconds)}`}
          onPress={() => setSheet('rest')}
        />
        {lastSets.length > 0 && <Chip label="Copy last" onPress={copyLast} />}
        {PLATE_LOADED_EQUIPMENT.includes(exercise.equipment) && (
          <Chip label="Plates" onPress={() => setSheet('plates')} />
        )}
      </Row>
      {sheet === 'rest' && <RestTimeSheet exercise={exercise} onChange={setRest} onClose={close} />}
      {sheet === 'plates' && <PlatesSheet weightKg={nextWeightKg(lines)} onClose={close} />}
    </>
  );
}
