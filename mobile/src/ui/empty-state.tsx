import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACE } from './tokens';
import { useColors } from './use-colors';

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
      <Column style={[styles.disc, { backgroundColor: useColors().field }]}>
        <Icon name={icon} size={30} color="textMuted" />
      </Column>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: SPACE.huge },
  disc: { padding: SPACE.large, borderRadius: RADIUS.pill, marginBottom: SPACE.tiny },
  actions: { marginTop: SPACE.small },
});
