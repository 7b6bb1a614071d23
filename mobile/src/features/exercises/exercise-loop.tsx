import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '../../domain/exercises/exercise';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useServices } from '../shell/services-context';
import { PICTURE_GROUND } from './picture-ground';
import { useAutoplay } from './use-autoplay';

/** The loops are 360 pixels wide, and blur when they are shown much larger than this. */
const LOOP_SIZE = 240;

function MissingLoop({ message }: { message: string }): ReactNode {
  return (
    <Card>
      <Column align="center" style={styles.missing}>
        <Icon name="film-outline" size={28} color="textMuted" />
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
    </Card>
  );
}

interface ExerciseLoopProps {
  exercise: Pick<Exercise, 'name' | 'animationKey' | 'isCustom'>;
}

/** With Reduce Motion on, it shows a still picture until the user asks for the loop. */
export function ExerciseLoop({ exercise }: ExerciseLoopProps): ReactNode {
  const { exerciseMedia } = useServices();
  const colors = useColors();
  const [isPlaying, setIsPlaying] = useAutoplay();
  const { name, animationKey, isCustom } = exercise;

  if (isCustom && animationKey === null) return <MissingLoop message="No animation chosen" />;
  const loop = animationKey === null ? null : exerciseMedia.findLoop(animationKey);
  if (animationKey === null || loop === null) {
    return <MissingLoop message="Animation unavailable offline" />;
  }
  const still = isPlaying === false ? exerciseMedia.findStill(animationKey) : null;
  return (
    <View style={styles.card}>
      <Image
        accessible
        accessibilityLabel={`${isPlaying ? 'Animation' : 'Picture'} of ${name}, with the working muscles in red`}
        source={isPlaying ? loop : still}
        contentFit="contain"
        style={styles.picture}
      />
      <View style={[styles.control, { backgroundColor: colors.field }]}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause animation' : 'Play animation'}
          onPress={() => setIsPlaying(!isPlaying)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: SPACE.small,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: PICTURE_GROUND,
  },
  picture: { width: LOOP_SIZE, height: LOOP_SIZE },
  control: {
    position: 'absolute',
    right: SPACE.small,
    bottom: SPACE.small,
    borderRadius: RADIUS.pill,
  },
  missing: { paddingVertical: SPACE.large },
});
