export type WorkoutTables = object;
