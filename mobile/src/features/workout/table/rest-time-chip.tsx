import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { REST_LIMITS_SECONDS, REST_STEP_SECONDS } from '../../../domain/workouts/rest';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { formatRestTime } from '../../../ui/format-set';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import type { Editor } from './editor';

const USUAL_RESTS_SECONDS = [0, 60, 90, 120, 180];

function restLabel(restSeconds: number): string {
  return upperFirst(formatRestTime(restSeconds));
}

interface RestTimeSheetProps {
  exercise: DraftExercise;
  onChange(restSeconds: number): void;
  onClose(): void;
}

function RestTimeSheet({ exercise, onChange, onClose }: RestTimeSheetProps): ReactNode {
  return (
    <Sheet title="Rest time" onClose={onClose}>
      <Screen>
        <Card>
          <Text color="textMuted">After each set of {exercise.name}</Text>
          <Stepper
            label="rest time"
            value={exercise.restSeconds}
            step={REST_STEP_SECONDS}
            limits={REST_LIMITS_SECONDS}
            format={restLabel}
            onChange={onChange}
          />
          <SegmentedControl
            label="Usual rest times"
            options={USUAL_RESTS_SECONDS.map((value) => ({ value, label: restLabel(value) }))}
            value={exercise.restSeconds}
            onChange={onChange}
          />
        </Card>
        <Button label="Done" onPress={onClose} />
      </Screen>
    </Sheet>
  );
}

interface RestTimeChipProps {
  exercise: DraftExercise;
  editor: Editor;
}

export function RestTimeChip({ exercise, editor }: RestTimeChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const setRest = (restSeconds: number): void =>
    editor.changeExercise(exercise.id, (current) => ({ ...current, restSeconds }));
  return (
    <>
      <Chip
        label={`Rest ${formatRestTime(exercise.restSeconds)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RestTimeSheet exercise={exercise} onChange={setRest} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
