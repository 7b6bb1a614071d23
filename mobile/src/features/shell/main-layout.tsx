import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { OutboxWatcher } from '../coach/outbox-watcher';
import { WorkoutWatcher } from '../workout/workout-watcher';
import { STACK_OPTIONS } from './stack-options';
import { useAutomaticRefresh } from './use-refresh';

export function MainLayout(): ReactNode {
  useAutomaticRefresh();
  return (
    <>
      <WorkoutWatcher />
      <OutboxWatcher />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </>
  );
}
