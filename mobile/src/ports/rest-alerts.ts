/** The local notification that ends a rest while the app is not in front. There is at most one. */
export interface RestAlerts {
  /** Replaces any earlier alert. */
  schedule(endsAtMs: number, nextUp: string): Promise<void>;
  cancel(): Promise<void>;
  /** From Android 14, the system may delay an alert until the user allows exact alarms. */
  mayComeLate(): boolean;
  /** Shows the system's switch for that, and ends when the user comes back. */
  openAlarmSettings(): Promise<void>;
}
