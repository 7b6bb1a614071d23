import type { LoggedSet, NamedExercise, SetValues, Workout } from './workout';

export interface DraftSet extends LoggedSet {
  id: string;
  isDone: boolean;
  /** What a template, a plan or the repeated workout asks for. */
  planned: SetValues;
  /** What stands in each field that breaks its rule. Such a field has no value. */
  invalidTexts: Partial<Record<keyof SetValues, string>>;
}

export interface DraftExercise extends NamedExercise {
  id: string;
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
