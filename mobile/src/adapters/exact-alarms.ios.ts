import type { ExactAlarms } from './rest-alerts';

/** An iPhone's notifications need no further permission to be on time. */
export const phoneExactAlarms: ExactAlarms = {
  areAllowed: () => true,
  async openSettings() {},
};
