import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { MenuItem } from '../../src/ports/dialogs';
import { Button } from '../../src/ui/button';
import { Card } from '../../src/ui/card';
import { Text } from '../../src/ui/text';
import { SPACE } from '../../src/ui/tokens';
import type { StandInDialogs } from './dialogs';

/** Draws alerts and menus where the phone's own cannot show: in the preview and in tests. */
export function DialogOverlay({ dialogs }: { dialogs: StandInDialogs }): ReactNode {
  const dialog = useStore(dialogs.open).at(-1);
  if (!dialog) return null;

  function choose(item: MenuItem): void {
    dialogs.open.setState((open) => open.slice(0, -1), true);
    item.onPress();
  }

  return (
    <Modal transparent>
      <ScrollView testID="dialog" contentContainerStyle={styles.backdrop}>
        <Card>
          <Text role="heading" variant="heading" align="center">
            {dialog.title}
          </Text>
          {dialog.message !== undefined && <Text align="center">{dialog.message}</Text>}
          {dialog.items.map((item) => (
            <Button
              key={item.label}
              label={item.label}
              variant={item.isDestructive ? 'destructive' : 'secondary'}
              onPress={() => choose(item)}
            />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: SPACE.medium,
    backgroundColor: '#00000080',
  },
});
