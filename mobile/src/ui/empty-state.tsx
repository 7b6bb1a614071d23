import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Column } from './layout';
import { Text } from './text';
import { SPACE } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.state}>
      <IconDisc icon={icon} size={64} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children !== undefined && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: SPACE.large, paddingVertical: SPACE.huge },
  message: { maxWidth: 300 },
  actions: { minWidth: 200, marginTop: SPACE.small },
});
