import { useStore } from 'zustand';

import type { Settings } from '../../domain/settings';
import { useServices } from './services-context';

export function useSettings(): Settings {
  return useStore(useServices().settings);
}

export function useIsOnboarded(): boolean {
  return useSettings().disclaimerAcceptedAtMs !== null;
}
