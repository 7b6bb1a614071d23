import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from './tokens';

/** Leaves room for the focused field's error and the button under it. */
const ROOM_ABOVE_KEYBOARD = 96;

interface ScreenProps {
  children: ReactNode;
  pullToRefresh?: { isRefreshing: boolean; onRefresh(): void };
  /** The height of whatever rides on top of the keyboard. */
  dockHeight?: number;
}

/** The body of a screen or sheet: it scrolls, and keeps clear of the keyboard and the home bar. */
export function Screen({ children, pullToRefresh, dockHeight = 0 }: ScreenProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.huge;
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD + dockHeight}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={
        pullToRefresh && (
          <RefreshControl
            refreshing={pullToRefresh.isRefreshing}
            onRefresh={pullToRefresh.onRefresh}
          />
        )
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingTop: SPACE.small,
  },
});
