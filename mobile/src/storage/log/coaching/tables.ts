export type CoachingTables = object;
