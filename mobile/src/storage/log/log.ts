import type { Kysely } from 'kysely';

import type { RescoreTables } from '../rescore-requests';
import type { BodyTables } from './body/tables';
import type { CoachingTables } from './coaching/tables';
import type { LibraryTables } from './library/tables';
import type { SettingsTables } from './settings/tables';
import type { WorkoutTables } from './workouts/tables';

export type LogTables = RescoreTables &
  SettingsTables &
  LibraryTables &
  WorkoutTables &
  BodyTables &
  CoachingTables;

/** The database of what the user made, or a transaction on it. */
export type Log = Kysely<LogTables>;
