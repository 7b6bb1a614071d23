import path from 'node:path';
import { parseArgs } from 'node:util';

import { settingsSchema } from '../../src/domain/settings';
import { openExport } from './open-export';
import { daysAsJson, daysAsTable } from './print-days';
import { readExport } from './read-export';
import { replay } from './replay';

const USAGE = 'Usage: npm run -s replay -- <export.xml or export.zip> [--max-hr N] [--json]';

function parseMaxHeartRate(text: string | undefined): number | null {
  if (text === undefined) return null;
  const schema = settingsSchema.shape.maxHeartRateBpm.unwrap();
  const { data: maxBpm } = schema.safeParse(Number(text));
  if (maxBpm !== undefined) return maxBpm;
  throw new Error(`--max-hr takes a whole number from ${schema.minValue} to ${schema.maxValue}.`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'max-hr': { type: 'string' }, json: { type: 'boolean' } },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(USAGE);
  const maxBpm = parseMaxHeartRate(values['max-hr']);

  // npm runs scripts in the project's root, and says in INIT_CWD where the command was typed.
  const xml = await openExport(path.resolve(process.env.INIT_CWD ?? '.', file));
  const healthExport = await readExport(xml);
  if (healthExport.birthYear === null && maxBpm === null) {
    console.error('The export has no date of birth, so Strain needs --max-hr.');
  }
  const days = await replay(healthExport, maxBpm);
  console.log(values.json ? daysAsJson(days) : daysAsTable(days));
}

// A reader such as `head` closes the pipe once it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
