import type { RestAlerts } from '../../src/ports/rest-alerts';

export interface StandInRestAlerts extends RestAlerts {
  dueAtMs(): number | null;
  /** As on Android, that is settled when the alert is scheduled. */
  isExact(): boolean;
}

/** Its user allows exact alarms when shown the switch. */
export function createStandInRestAlerts({ allowsExactAlarms = true } = {}): StandInRestAlerts {
  let alert: { dueAtMs: number; isExact: boolean } | null = null;
  return {
    dueAtMs: () => alert?.dueAtMs ?? null,
    isExact: () => alert?.isExact ?? false,
    async schedule(endsAtMs) {
      alert = { dueAtMs: endsAtMs, isExact: allowsExactAlarms };
    },
    async cancel() {
      alert = null;
    },
    mayComeLate: () => !allowsExactAlarms,
    async openAlarmSettings() {
      allowsExactAlarms = true;
    },
  };
}
