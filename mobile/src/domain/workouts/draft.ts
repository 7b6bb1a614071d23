import type { Equipment } from '../exercises/exercise';
import type { LoggedExercise, LoggedSet, SetValues, Workout } from './workout';

export interface DraftSet extends LoggedSet {
  id: string;
  isDone: boolean;
  /** What a template, a plan or the repeated workout asks for. */
  planned: SetValues;
}

export interface DraftExercise extends LoggedExercise {
  id: string;
  name: string;
  equipment: Equipment;
  sets: DraftSet[];
}

export interface Rest {
  startedAtMs: number;
  endsAtMs: number;
  nextUp: string;
}

type KnownFromTheStart =
  | 'id'
  | 'title'
  | 'notes'
  | 'startedAtMs'
  | 'date'
  | 'zone'
  | 'bodyWeightKg'
  | 'templateId'
  | 'planId';

/** The workout that is running. There is at most one. */
export interface ActiveWorkout extends Pick<Workout, KnownFromTheStart> {
  lastSetAtMs: number | null;
  rest: Rest | null;
  exercises: DraftExercise[];
}
