import type { Equipment, LoggingKind } from '../../../domain/exercises/exercise';

export interface CustomExerciseRow {
  id: string;
  name: string;
  /** A JSON list. */
  primaryMuscles: string;
  /** A JSON list. */
  secondaryMuscles: string;
  equipment: Equipment;
  logging: LoggingKind;
  bodyWeightShare: number;
  animationKey: string | null;
  /** A removed exercise keeps its row, because workouts and templates may still name it. */
  isRemoved: 0 | 1;
  /** The import that created it, if one did. */
  importId: string | null;
}

export interface TemplateRow {
  id: string;
  name: string;
  /** A JSON list. */
  items: string;
}

export interface ImportRow {
  id: string;
  fileName: string;
  /** The app that wrote the file, such as "Strong". */
  source: string;
  importedAtMs: number;
  /** A JSON list of pairs: a name in the file, and the id of the exercise that it became. */
  matches: string;
}

export interface LibraryTables {
  customExercises: CustomExerciseRow;
  templates: TemplateRow;
  imports: ImportRow;
}
