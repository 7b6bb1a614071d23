import { idSchema } from '@baseline/contract/fields';
import { withDatabase } from '../database/connect';
import { databaseSettingsSchema, readSettings } from '../settings';
import { replaceCoachKey } from '../storage/coaches';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { data: coachId } = idSchema.safeParse(process.argv[2]);
  if (!coachId) throw new Error('Usage: npm run replace-coach-key -w server -- <coach id>');
  const { DATABASE_URL } = readSettings(databaseSettingsSchema);
  const coach = await withDatabase(DATABASE_URL, (database) => replaceCoachKey(database, coachId));
  console.log(JSON.stringify(coach));
});
