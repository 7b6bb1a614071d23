import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Dialogs, Menu } from '../../src/ports/dialogs';

export interface StandInDialogs extends Dialogs {
  /** What `DialogOverlay` draws: the open dialogs, the front one last. */
  open: StoreApi<Menu[]>;
}

export function createStandInDialogs(): StandInDialogs {
  const open = createStore<Menu[]>(() => []);
  const show = (dialog: Menu): void => open.setState((dialogs) => [...dialogs, dialog], true);
  return {
    open,
    tell: (title, message) => show({ title, message, items: [{ label: 'OK', onPress() {} }] }),
    showMenu: (menu) =>
      show({ ...menu, items: [...menu.items, { label: 'Cancel', onPress() {} }] }),
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
      new Promise((answer) => {
        const items = [
          { label: confirmLabel, isDestructive, onPress: (): void => answer(true) },
          { label: cancelLabel, onPress: (): void => answer(false) },
        ];
        show({ title, message, items });
      }),
  };
}
