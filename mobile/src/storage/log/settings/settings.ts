import { omit } from 'es-toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../../domain/settings';
import type { Log } from '../log';

const ONLY_ROW_ID = 1;

export async function readSettings(log: Log): Promise<Settings> {
  const row = await log.selectFrom('settings').selectAll().executeTakeFirst();
  return row ? omit(row, ['id']) : DEFAULT_SETTINGS;
}

export async function writeSettings(log: Log, settings: Settings): Promise<void> {
  await log
    .replaceInto('settings')
    .values({ id: ONLY_ROW_ID, ...settings })
    .execute();
}
