import { UserError } from '../../domain/user-error';
import type { Databases } from '../../ports/databases';
import { connect } from '../connect';
import { changeSchema, readSchemaVersion } from '../schema-version';
import type { Log, LogTables } from './log';
import { CREATE_SETTINGS } from './migrations/001-settings';
import { CREATE_LIBRARY } from './migrations/002-library';
import { CREATE_WORKOUTS } from './migrations/003-workouts';
import { CREATE_BODY } from './migrations/004-body';
import { CREATE_COACHING } from './migrations/005-coaching';

/** Append only: a log's version is the number of these that it has had. */
const MIGRATIONS = [CREATE_SETTINGS, CREATE_LIBRARY, CREATE_WORKOUTS, CREATE_BODY, CREATE_COACHING];

async function migrate(log: Log): Promise<void> {
  const version = await readSchemaVersion(log);
  if (version > MIGRATIONS.length) {
    throw new UserError('A newer version of the app saved it. Update the app to open it.');
  }
  if (version < MIGRATIONS.length) {
    await changeSchema(log, MIGRATIONS.slice(version).flat(), MIGRATIONS.length);
  }
}

/** A log that cannot be opened or migrated is left as it is. */
export async function openLog(databases: Databases): Promise<Log> {
  const connection = await databases.openLog();
  try {
    const log = await connect<LogTables>(connection);
    await migrate(log);
    return log;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
