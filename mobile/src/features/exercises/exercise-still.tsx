import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../domain/exercises/exercise';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { RADIUS } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useServices } from '../shell/services-context';
import { PICTURE_GROUND } from './picture-ground';

interface ExerciseStillProps {
  exercise: Pick<Exercise, 'animationKey'>;
  size?: number;
}

/** One frame of the exercise's loop, for a list row. */
export function ExerciseStill({ exercise, size = 48 }: ExerciseStillProps): ReactNode {
  const { exerciseMedia } = useServices();
  const colors = useColors();
  const { animationKey } = exercise;
  const still = animationKey === null ? null : exerciseMedia.findStill(animationKey);
  const look = {
    width: size,
    height: size,
    borderColor: colors.separator,
    backgroundColor: still === null ? colors.field : PICTURE_GROUND,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.frame, look]}>
      {still === null ? (
        <Icon name="barbell-outline" size={size / 2} color="textMuted" />
      ) : (
        <Image source={still} recyclingKey={animationKey} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.field, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
});
