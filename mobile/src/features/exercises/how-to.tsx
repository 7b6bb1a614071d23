import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../domain/exercises/exercise';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../../domain/exercises/labels';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import type { Tone } from '../../ui/tones';
import { ExerciseLoop } from './exercise-loop';

interface FactProps {
  title: string;
  labels: string[];
  tone?: Tone;
}

function Fact({ title, labels, tone }: FactProps): ReactNode {
  if (labels.length === 0) return null;
  return (
    <Column accessible aria-label={`${title}: ${labels.join(', ')}`} gap="tiny" style={styles.fact}>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
      <Row wrap gap="tiny">
        {labels.map((label) => (
          <Badge key={label} label={label} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

function Steps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={step} accessible align="baseline">
          <Text variant="strong" color="textMuted" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** The loop, the muscles and the steps, as cards for a `Screen`. */
export function HowTo({ exercise }: { exercise: Exercise }): ReactNode {
  const primary = exercise.primaryMuscles.map((muscle) => MUSCLE_LABELS[muscle]);
  const secondary = exercise.secondaryMuscles.map((muscle) => MUSCLE_LABELS[muscle]);
  return (
    <>
      <ExerciseLoop exercise={exercise} />
      <Card>
        <Row wrap gap="large" align="flex-start">
          <Fact title="Primary muscles" labels={primary} tone="negative" />
          <Fact title="Secondary muscles" labels={secondary} />
          <Fact title="Equipment" labels={[EQUIPMENT_LABELS[exercise.equipment]]} />
        </Row>
      </Card>
      {exercise.steps.length > 0 && <Steps steps={exercise.steps} />}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
  stepNumber: { flexShrink: 0, minWidth: SPACE.large },
});
