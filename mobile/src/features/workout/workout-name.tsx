import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { editActiveWorkout } from '../../actions/workouts/edit-active-workout';
import { UNTITLED } from '../../domain/workouts/finish';
import { MAX_TITLE_LENGTH } from '../../domain/workouts/workout';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, TYPE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { useServices } from '../shell/services-context';

/** It is a field only while it is being changed, because a field would cut a long name off. */
export function WorkoutName({ title }: { title: string }): ReactNode {
  const services = useServices();
  const colors = useColors();
  const [isRenaming, setIsRenaming] = useState(false);

  if (!isRenaming) {
    const shownTitle = title.trim() || UNTITLED;
    return (
      <Touchable aria-label={`Rename ${shownTitle}`} onPress={() => setIsRenaming(true)}>
        <Row>
          <Text variant="title">{shownTitle}</Text>
          <Icon name="pencil" size={16} color="textMuted" />
        </Row>
      </Touchable>
    );
  }
  return (
    <TextInput
      aria-label="Workout name"
      value={title}
      placeholder={UNTITLED}
      placeholderTextColor={colors.textMuted}
      onChangeText={(typed) => editActiveWorkout(services, () => ({ title: typed }))}
      onBlur={() => setIsRenaming(false)}
      maxLength={MAX_TITLE_LENGTH}
      enterKeyHint="done"
      autoFocus
      style={[styles.field, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { ...TYPE.title, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
