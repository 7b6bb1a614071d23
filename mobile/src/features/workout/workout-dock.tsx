import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { saveActiveWorkout } from '../../actions/workouts/edit-active-workout';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { useServices } from '../shell/services-context';
import { RestBar } from './rest-bar';
import { useActiveWorkout } from './use-active-workout';

/** What stays in view under the sets and above the keyboard: a failed save, and the rest timer. */
export function WorkoutDock(): ReactNode {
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
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Column style={[styles.dock, look]}>
        {hasSaveFailed && (
          <Row justify="space-between">
            <Text role="alert" variant="caption" color="negative">
              Your last change is not saved. Check that the phone has free storage.
            </Text>
            <Chip label="Try again" onPress={() => saveActiveWorkout(services)} />
          </Row>
        )}
        {rest && <RestBar rest={rest} />}
      </Column>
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
