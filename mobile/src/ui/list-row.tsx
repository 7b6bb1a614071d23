import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Spinner } from './spinner';
import { Text } from './text';
import { SPACE } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. A row with `onPress` must not have a control here. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  isBusy,
  onPress,
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'negative' : 'text';
  const chevron = onPress && !isDestructive && (
    <Icon name="chevron-forward" size={16} color="textMuted" />
  );
  const content = (
    <Row gap="medium" style={styles.row}>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <Column grow gap="hair" style={styles.words}>
        <Text color={color}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="strong" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {isBusy ? <Spinner /> : (trailing ?? chevron)}
    </Row>
  );
  return onPress ? (
    <Touchable disabled={isBusy} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACE.tiny },
  words: { paddingVertical: SPACE.small },
  value: { maxWidth: '50%' },
});
