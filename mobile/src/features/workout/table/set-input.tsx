import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { DraftSet } from '../../../domain/workouts/draft';
import { parseField, type SetField } from '../../../domain/workouts/set-fields';
import type { SetValues } from '../../../domain/workouts/workout';
import { formatForTyping } from '../../../ui/format-number';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TYPE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { columnOf, MAX_TABLE_FONT_SCALE } from './columns';

const MAX_LENGTH = 8;

interface SetInputProps {
  label: string;
  field: SetField;
  set: DraftSet;
  ghost: SetValues;
  onType(text: string): void;
}

function textOf(field: SetField, values: SetValues): string {
  const value = values[field.key];
  return value === null ? '' : formatForTyping(value / field.scale);
}

export function SetInput({ label, field, set, ghost, onType }: SetInputProps): ReactNode {
  const colors = useColors();
  const [typed, setTyped] = useState('');
  const invalidText = set.invalidTexts[field.key];
  // "82," stays as typed for as long as it means the stored value.
  const isTypedCurrent = set[field.key] !== null && parseField(field, typed) === set[field.key];
  const look = {
    backgroundColor: set.isDone ? colors.surface : colors.field,
    borderColor: invalidText === undefined ? 'transparent' : colors.negative,
  };
  const text = invalidText ?? (isTypedCurrent ? typed : textOf(field, set));
  return (
    <View style={columnOf(field)}>
      <View style={[styles.box, look]} />
      <TextInput
        aria-label={label}
        value={text}
        placeholder={(!set.isDone && textOf(field, ghost)) || '–'}
        placeholderTextColor={colors.textMuted}
        inputMode={field.key === 'reps' ? 'numeric' : 'decimal'}
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        selectTextOnFocus
        onChangeText={(newText) => {
          setTyped(newText);
          onType(newText);
        }}
        style={[styles.input, { color: colors.text }, text === '' && styles.ghost]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: SPACE.tiny,
    bottom: SPACE.tiny,
    left: SPACE.hair,
    right: SPACE.hair,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
  },
  input: {
    ...TYPE.strong,
    position: 'relative',
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
  },
  ghost: { fontWeight: '400' },
});
