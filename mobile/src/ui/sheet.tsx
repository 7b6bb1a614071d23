import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { SPACE } from './tokens';
import { useColors } from './use-colors';

interface SheetProps {
  title: string;
  /** A `Screen` or a list. */
  children: ReactNode;
  onClose(): void;
}

/** The phone's own modal sheet. It is open for as long as it is rendered. */
export function Sheet({ title, children, onClose }: SheetProps): ReactNode {
  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <SafeAreaProvider style={{ backgroundColor: useColors().background }}>
        <SafeAreaView edges={['top']}>
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </SafeAreaView>
        {children}
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.small, paddingLeft: SPACE.large },
});
