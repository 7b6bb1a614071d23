import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { DraftSet } from '../../../domain/workouts/draft';
import { typeIntoSet } from '../../../domain/workouts/set-edits';
import { parseField, type SetField } from '../../../domain/workouts/set-fields';
import type { SetValues } from '../../../domain/workouts/workout';
import { formatForTyping } from '../../../ui/format-number';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TYPE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { fieldColumn, MAX_TABLE_FONT_SCALE } from './columns';
import type { Editor } from './editor';

const MAX_LENGTH = 8;

// An iPhone's number pad has no return key. Given a hint, React Native puts one above it.
const NEXT_KEY: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
const DONE_KEY: TextInputProps = { enterKeyHint: 'done' };

interface SetInputProps {
  label: string;
  field: SetField;
  set: DraftSet;
  ghost: SetValues;
  column: ViewStyle;
  returnKey: TextInputProps;
  onType(text: string): void;
}

function textOf(field: SetField, values: SetValues): string {
  const value = values[field.key];
  return value === null ? '' : formatForTyping(value / field.scale);
}

function SetInput({
  label,
  field,
  set,
  ghost,
  column,
  returnKey,
  onType,
}: SetInputProps): ReactNode {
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
    <View style={column}>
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
        {...returnKey}
        onChangeText={(newText) => {
          setTyped(newText);
          onType(newText);
        }}
        style={[styles.input, { color: colors.text }, text === '' && styles.ghost]}
      />
    </View>
  );
}

interface SetInputsProps {
  name: string;
  draftExerciseId: string;
  editor: Editor;
  set: DraftSet;
  fields: SetField[];
  ghost: SetValues;
}

/** The return key leads from a set's first field to its second. RPE is seldom typed, so not to that. */
export function SetInputs({
  name,
  draftExerciseId,
  editor,
  set,
  fields,
  ghost,
}: SetInputsProps): ReactNode {
  return fields.map((field, index) => {
    const next = fields[index + 1];
    return (
      <SetInput
        key={field.key}
        label={`${name} ${field.name}`}
        field={field}
        set={set}
        ghost={ghost}
        column={fieldColumn(index)}
        returnKey={next && next.key !== 'rpe' ? NEXT_KEY : DONE_KEY}
        onType={(text) =>
          editor.changeSet(draftExerciseId, set.id, (current) => typeIntoSet(current, field, text))
        }
      />
    );
  });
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
