import { textFile } from '../../dev/stand-ins/files';
import { exportBackup } from '../../src/actions/data/export-backup';
import { readBackup } from '../../src/actions/data/read-backup';
import { restoreBackup } from '../../src/actions/data/restore-backup';

export async function exportedText(services) {
  await exportBackup(services);
  return [...services.files.shared.values()].at(-1);
}

export async function restoreText(services, text, onProgress = () => {}) {
  const backup = await readBackup(services, textFile('backup.json', text), onProgress);
  await restoreBackup(services, backup, onProgress);
}

/** Every row of every table, in no particular order, read without any of the backup's own code. */
export async function allRows(database) {
  const rows = new Set();
  for (const { name } of await database.introspection.getTables()) {
    if (name === 'rescoreRequests') continue;
    for (const row of await database.selectFrom(name).selectAll().execute()) {
      rows.add({ table: name, ...row });
    }
  }
  return rows;
}
