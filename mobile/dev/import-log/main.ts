// Runs the app's own import into a throwaway database and prints what was stored.
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { openLogFile, withUnit } from '../../src/actions/import/open-log-file';
import { previewImport } from '../../src/actions/import/preview-import';
import { storeImport } from '../../src/actions/import/store-import';
import { openServices } from '../../src/actions/services';
import { namesNoUnit } from '../../src/domain/import/layout';
import { WEIGHT_UNITS } from '../../src/domain/units';
import { createStandInClock } from '../stand-ins/clock';
import { createStandInDevice } from '../stand-ins/device';
import { createMemoryDatabases } from '../stand-ins/node-databases';
import { describeWorkouts } from './describe-log';

const USAGE = 'Usage: npm run -s import-log -- <file.csv> [--unit kg|lb]';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { unit: { type: 'string' } },
    allowPositionals: true,
  });
  const [givenPath, ...extra] = positionals;
  const unit = WEIGHT_UNITS.find((known) => known === values.unit);
  if (!givenPath || extra.length > 0 || unit !== values.unit) throw new Error(USAGE);

  // npm runs scripts from the project's root, and says in INIT_CWD where it was called.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', givenPath);
  const file = await openLogFile({
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  if (!unit && namesNoUnit(file.layout)) {
    throw new Error('The file names no weight unit. Add --unit kg or --unit lb.');
  }

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const services = await openServices(
    createStandInDevice({
      clock: createStandInClock(new Date().toISOString(), timeZone),
      databases: createMemoryDatabases(),
      newId: randomUUID,
    }),
  );
  const preview = await previewImport(services, unit ? withUnit(file, unit) : file);
  await storeImport(services, preview);

  const workouts = await describeWorkouts(services);
  console.log(JSON.stringify({ workouts, skippedRows: preview.skippedRows }, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
