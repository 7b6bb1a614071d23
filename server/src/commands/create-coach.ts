import { nameSchema } from '@baseline/contract/fields';
import { withDatabase } from '../database/connect';
import { migrate } from '../database/migrate';
import { databaseSettingsSchema, readSettings } from '../settings';
import { createCoach } from '../storage/coaches';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { data: name } = nameSchema.safeParse(process.argv.slice(2).join(' '));
  if (!name) throw new Error('Usage: npm run create-coach -w server -- "<name shown to athletes>"');
  const { DATABASE_URL } = readSettings(databaseSettingsSchema);
  await migrate(DATABASE_URL);
  const coach = await withDatabase(DATABASE_URL, (database) => createCoach(database, name));
  console.log(JSON.stringify(coach));
});
