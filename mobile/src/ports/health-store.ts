import type { HealthSample, SampleType } from '../domain/health/samples';
import type { TimeSpan } from '../domain/health/time-spans';

export interface HealthWorkout {
  /** The log's own id, by which a second write replaces the first. */
  id: string;
  startMs: number;
  endMs: number;
  /** Rises with each edit. */
  version: number;
}

export interface HealthChanges {
  nextToken: string;
  /** An instant on each UTC day on which a new or changed sample starts. More are fine. */
  changedAtMs: number[];
  /** Whether a sample may be gone from a day. The stores do not say from which. */
  hasDeletions: boolean;
}

/** The phone is locked or a quota is used up. It says nothing about the data: try again later. */
export class HealthStoreBusyError extends Error {}

/** A type to which access is refused reads as if it had no samples, and never fails for it. */
export interface HealthReader {
  /** The types that this phone's store can hold. */
  sampleTypes(): readonly SampleType[];
  /** When the oldest sample starts, or null if there is none at any date. */
  readEarliestMs(type: SampleType): Promise<number | null>;
  /** Every sample that starts within the span, in any order. Any others are ignored. */
  readSamples(type: SampleType, span: TimeSpan): Promise<HealthSample[]>;
  /** Marks this moment. Later changes to samples older than `sinceMs` may go unreported. */
  takeChangeToken(type: SampleType, sinceMs: number): Promise<string>;
  /**
   * Everything since the token, in one request if nothing is new. Null if the token can no longer
   * tell, as when it has expired; the type is then read again from the start.
   */
  readChanges(type: SampleType, token: string): Promise<HealthChanges | null>;
}

export interface HealthStoreWording {
  /** As screens name it: "Apple Health" or "Health Connect". */
  name: string;
  /** Where the user finds the access switches. */
  accessSteps: string;
}

export interface HealthStore extends HealthReader, HealthStoreWording {
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  readBirthYear(): Promise<number | null>;
  /**
   * Calls the listener when samples arrive, and wakes the app for that where the store can.
   * Call it once, at start-up: if access has not been asked for yet, it starts after that.
   */
  watch(listener: () => void): Promise<void>;
  /** Safe to repeat. Gives the store's id for the workout. */
  saveWorkout(workout: HealthWorkout): Promise<string>;
  /** Takes the log's id, and does nothing if the store has no such workout. */
  deleteWorkout(workoutId: string): Promise<void>;
}
