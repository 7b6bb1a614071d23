import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './layout';
import { Separator } from './separator';
import { SPACE } from './tokens';
import { useColors } from './use-colors';

/** Follows a `Screen` or a list, and keeps its main action in view, above the keyboard too. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useColors().background;
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={{ backgroundColor }}>
      <Separator />
      <Column style={[styles.actions, { marginBottom: bottom }]}>{children}</Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.large, paddingVertical: SPACE.medium },
});
