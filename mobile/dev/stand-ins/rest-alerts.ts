import type { RestAlerts } from '../../src/ports/rest-alerts';

export interface StandInRestAlerts extends RestAlerts {
  dueAtMs(): number | null;
}

export function createStandInRestAlerts(): StandInRestAlerts {
  let dueAtMs: number | null = null;
  return {
    dueAtMs: () => dueAtMs,
    async schedule(endsAtMs) {
      dueAtMs = endsAtMs;
    },
    async cancel() {
      dueAtMs = null;
    },
  };
}
