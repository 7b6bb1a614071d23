import type { LoggedExercise } from '../workouts/workout';
import type { WallTime } from './dates';

export interface FileExercise extends Pick<
  LoggedExercise,
  'notes' | 'restSeconds' | 'superset' | 'sets'
> {
  /** As the file first spells it. */
  name: string;
}

/** A workout as the file has it, before its exercises are matched to the library. */
export interface FileWorkout extends WallTime {
  firstLine: number;
  title: string;
  notes: string;
  /** Zero where the file gives none. */
  durationSeconds: number;
  exercises: FileExercise[];
}
