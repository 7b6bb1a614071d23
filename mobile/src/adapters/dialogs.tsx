import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { createRef, type ReactElement, type ReactNode } from 'react';
import { Alert, Appearance, Keyboard } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Confirmation, Dialogs, Menu } from '../ports/dialogs';
import { paletteFor } from '../ui/system-colors';

const actionSheet = createRef<ActionSheetProviderRef>();

/** When the system rebuilds the app's window, the old host may leave after the new one has come. */
function keepNewestHost(host: ActionSheetProviderRef | null): void {
  if (host) actionSheet.current = host;
}

/** Goes around the app. Android has no action sheet of its own, so menus are drawn in here. */
export function MenuHost({ children }: { children: ReactElement }): ReactNode {
  return <ActionSheetProvider ref={keepNewestHost}>{children}</ActionSheetProvider>;
}

function showMenu({ title, message, items }: Menu): void {
  const colors = paletteFor(Appearance.getColorScheme());
  const androidLook = {
    useModal: true,
    containerStyle: {
      backgroundColor: colors.surface,
      paddingBottom: initialWindowMetrics?.insets.bottom,
    },
    textStyle: { color: colors.text },
    titleTextStyle: { color: colors.textMuted },
    messageTextStyle: { color: colors.textMuted },
    destructiveColor: colors.negative,
  };
  Keyboard.dismiss();
  actionSheet.current?.showActionSheetWithOptions(
    {
      title,
      message,
      options: [...items.map((item) => item.label), 'Cancel'],
      cancelButtonIndex: items.length,
      destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
      ...androidLook,
    },
    (chosenIndex = items.length) => items[chosenIndex]?.onPress(),
  );
}

function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}

export const phoneDialogs: Dialogs = {
  tell: (title, message) => Alert.alert(title, message),
  confirm,
  showMenu,
};
