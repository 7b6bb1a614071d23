import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../domain/exercises/exercise';
import { EQUIPMENT_LABELS, listMuscles } from '../../domain/exercises/labels';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { ExerciseStill } from './exercise-still';

interface ExerciseRowProps {
  exercise: Exercise;
  control?: ReactNode;
  onPress(): void;
  onHowTo(): void;
}

export function ExerciseRow({ exercise, control, onPress, onHowTo }: ExerciseRowProps): ReactNode {
  const { name, primaryMuscles, equipment, isCustom } = exercise;
  const summary = compact([
    listMuscles(primaryMuscles),
    equipment !== 'other' && EQUIPMENT_LABELS[equipment],
    isCustom && 'Custom',
  ]).join(' · ');
  return (
    <Row gap="medium">
      <Touchable aria-label={`How to do ${name}`} onPress={onHowTo}>
        <ExerciseStill exercise={exercise} size={52} />
        <Column style={[styles.playMark, { backgroundColor: useColors().background }]}>
          <Icon name="play-circle" size={16} color="textMuted" />
        </Column>
      </Touchable>
      <Touchable
        aria-label={name}
        accessibilityHint={summary}
        onPress={onPress}
        style={styles.words}
      >
        <Text>{name}</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Touchable>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.medium },
  playMark: {
    position: 'absolute',
    right: -SPACE.tiny,
    bottom: -SPACE.hair,
    borderRadius: RADIUS.pill,
  },
});
