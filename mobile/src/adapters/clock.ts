import { delay } from 'es-toolkit';
import { getCalendars } from 'expo-localization';

import type { Clock } from '../ports/clock';

export const phoneClock: Clock = {
  nowMs: () => Date.now(),
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
  pause: (durationMs) => delay(durationMs),
};
