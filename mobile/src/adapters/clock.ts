import { delay } from 'es-toolkit';
import { getCalendars } from 'expo-localization';

import type { Clock } from '../ports/clock';
import { usableZone } from './usable-zone';

export const phoneClock: Clock = {
  nowMs: () => Date.now(),
  zone: () => usableZone(getCalendars()[0].timeZone, -new Date().getTimezoneOffset()),
  pause: (durationMs) => delay(durationMs),
};
