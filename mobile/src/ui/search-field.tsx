import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TYPE } from './tokens';
import { useColors } from './use-colors';

interface SearchFieldProps {
  label: string;
  text: string;
  onChange(text: string): void;
}

export function SearchField({ label, text, onChange }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Row style={[styles.box, { backgroundColor: colors.field }]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.field, paddingLeft: SPACE.medium },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: TYPE.body.fontSize },
});
