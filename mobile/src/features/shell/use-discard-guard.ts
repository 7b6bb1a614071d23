import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { Dialogs } from '../../ports/dialogs';
import { useServices } from './services-context';

export function confirmDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirm({
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the user leaves a screen, by button or gesture, with changes that are not saved. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard(dialogs)) navigation.dispatch(data.action);
  });
}
