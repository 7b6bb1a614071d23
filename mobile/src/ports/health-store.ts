export interface HealthWorkout {
  /** The log's own id, by which a second write replaces the first. */
  id: string;
  startMs: number;
  endMs: number;
  /** Rises with each edit. */
  version: number;
}

export interface HealthStore {
  /** As screens name it, such as "Apple Health". */
  name: string;
  /** Where the user finds the access switches. */
  accessSteps: string;
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  readBirthYear(): Promise<number | null>;
  /** Safe to repeat. Gives the store's id for the workout. */
  saveWorkout(workout: HealthWorkout): Promise<string>;
  /** Takes the log's id, and does nothing if the store has no such workout. */
  deleteWorkout(workoutId: string): Promise<void>;
}
