import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { saveActiveWorkout } from '../../actions/workouts/edit-active-workout';
import { Chip } from '../../ui/chip';
import { ErrorText } from '../../ui/error-text';
import { Column, Row } from '../../ui/layout';
import { SPACE } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useServices } from '../shell/services-context';
import { RestBar } from './rest-bar';
import { useActiveWorkout } from './use-active-workout';

function DockContent(): ReactNode {
  const services = useServices();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const rest = useActiveWorkout((state) => state.workout?.rest);
  const hasSaveFailed = useActiveWorkout((state) => state.hasSaveFailed);
  if (!rest && !hasSaveFailed) return null;

  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    paddingBottom: bottom + SPACE.tiny,
  };
  return (
    <Column style={[styles.dock, look]}>
      {hasSaveFailed && (
        <Row justify="space-between">
          <ErrorText>
            Your last change is not saved. Check that the phone has free storage.
          </ErrorText>
          <Chip label="Try again" onPress={() => saveActiveWorkout(services)} />
        </Row>
      )}
      {rest && <RestBar rest={rest} />}
    </Column>
  );
}

/** What stays in view under the sets and above the keyboard: a failed save, and the rest timer. */
export function WorkoutDock({
  onResize,
}: {
  onResize(heightAboveKeyboard: number): void;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={({ nativeEvent }) => onResize(Math.max(0, nativeEvent.layout.height - bottom))}
    >
      <DockContent />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACE.large,
    paddingTop: SPACE.medium,
  },
});
