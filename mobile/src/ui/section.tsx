import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { SPACE } from './tokens';

interface SectionProps {
  title: string;
  children: ReactNode;
  action?: ReactNode;
  footnote?: string;
}

export function Section({ title, children, action, footnote }: SectionProps): ReactNode {
  return (
    <Column style={styles.section}>
      <Row wrap justify="space-between" style={styles.inset}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.small },
  inset: { paddingHorizontal: SPACE.tiny },
});
