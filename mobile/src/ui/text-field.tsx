import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { ErrorText } from './error-text';
import { Column, Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TYPE } from './tokens';
import { useColors } from './use-colors';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, unit, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const hasError = error !== undefined;
  return (
    <Column gap="tiny">
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <Row
        style={[
          styles.box,
          { backgroundColor: colors.field, borderColor: hasError ? colors.negative : colors.field },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
      {hasError && <ErrorText>{error}</ErrorText>}
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.field, borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACE.medium,
    fontSize: TYPE.body.fontSize,
  },
  unit: { flexShrink: 0, paddingRight: SPACE.medium },
});
