export interface Haptics {
  /** A light touch that confirms a tap. */
  tap(): void;
  /** A buzz strong enough to notice between sets. */
  alert(): void;
}
