import { router } from 'expo-router';

import { useIsOnboarded } from './use-settings';

/** A screen whose link started the app has no other under it to go back to. */
export function useLeaveLinkedScreen(): () => void {
  const firstScreen = useIsOnboarded() ? '/' : '/onboarding';
  return () => (router.canGoBack() ? router.back() : router.replace(firstScreen));
}
