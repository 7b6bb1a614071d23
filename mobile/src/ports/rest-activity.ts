export interface RestCountdown {
  startedAtMs: number;
  endsAtMs: number;
  nextUp: string;
}

/** The rest timer on the Lock Screen. There is at most one. */
export interface RestActivity {
  /** Starts it, or moves the one that is showing. Rejects if the user has turned it off. */
  show(countdown: RestCountdown): Promise<void>;
  end(): Promise<void>;
}
