import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Rest } from '../../domain/workouts/draft';
import { UNTITLED } from '../../domain/workouts/finish';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { useActiveWorkout } from './use-active-workout';
import { openActiveWorkout } from './use-start-workout';
import { useCountdown, useStopwatch } from './use-timers';

function RestLeft({ rest }: { rest: Rest }): ReactNode {
  return `Rest ${useCountdown(rest).timeLeft}`;
}

function Duration({ startedAtMs }: { startedAtMs: number }): ReactNode {
  return useStopwatch(startedAtMs);
}

/** Sits above the tab bar while a workout is running, and leads back to it. */
export function ResumeBar(): ReactNode {
  const colors = useColors();
  const title = useActiveWorkout((state) => state.workout?.title || UNTITLED);
  const startedAtMs = useActiveWorkout((state) => state.workout?.startedAtMs);
  const rest = useActiveWorkout((state) => state.workout?.rest);
  if (startedAtMs === undefined) return null;
  return (
    <Touchable
      aria-label={`Resume ${title}`}
      onPress={openActiveWorkout}
      style={[styles.bar, { backgroundColor: colors.accent }]}
    >
      <Row>
        <Icon name="barbell" color="onAccent" />
        <Text variant="strong" color="onAccent" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="strong" color="onAccent">
          {rest ? <RestLeft rest={rest} /> : <Duration startedAtMs={startedAtMs} />}
        </Text>
        <Icon name="chevron-forward" size={16} color="onAccent" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { margin: SPACE.small, paddingHorizontal: SPACE.large, borderRadius: RADIUS.pill },
  title: { flex: 1 },
});
