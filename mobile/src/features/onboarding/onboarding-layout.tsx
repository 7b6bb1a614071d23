import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '../shell/stack-options';

export function OnboardingLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
