/** The local notification that ends a rest while the app is not in front. There is at most one. */
export interface RestAlerts {
  /** Replaces any earlier alert. */
  schedule(endsAtMs: number, nextUp: string): Promise<void>;
  cancel(): Promise<void>;
}
