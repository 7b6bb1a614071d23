import type { ReactNode } from 'react';

import { REST_LIMITS_SECONDS, REST_STEP_SECONDS } from '../../../domain/workouts/rest';
import type { NamedExercise } from '../../../domain/workouts/workout';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { formatStopwatch } from '../../../ui/format-time';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';

const USUAL_RESTS_SECONDS = [0, 60, 90, 120, 180];

interface RestTimeSheetProps {
  exercise: NamedExercise;
  onChange(restSeconds: number): void;
  onClose(): void;
}

export function formatRestTime(restSeconds: number): string {
  return restSeconds === 0 ? 'off' : formatStopwatch(restSeconds);
}

export function RestTimeSheet({ exercise, onChange, onClose }: RestTimeSheetProps): ReactNode {
  return (
    <Sheet title="Rest time" onClose={onClose}>
      <Screen>
        <Card>
          <Text color="textMuted">
            After each set of {exercise.name}. It is remembered for next time.
          </Text>
          <Stepper
            label="rest time"
            value={exercise.restSeconds}
            step={REST_STEP_SECONDS}
            limits={REST_LIMITS_SECONDS}
            format={formatRestTime}
            onChange={onChange}
          />
          <SegmentedControl
            label="Usual rest times"
            options={USUAL_RESTS_SECONDS.map((value) => ({ value, label: formatRestTime(value) }))}
            value={exercise.restSeconds}
            onChange={onChange}
          />
        </Card>
        <Button label="Done" onPress={onClose} />
      </Screen>
    </Sheet>
  );
}
