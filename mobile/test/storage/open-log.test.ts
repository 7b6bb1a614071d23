import Sqlite from 'better-sqlite3';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFileDatabases } from '../../dev/stand-ins/node-databases';
import { openLog } from '../../src/storage/log/open-log';

let folder;
const logFile = () => path.join(folder, 'log.db');

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'baseline-test-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function writeLog(statements) {
  new Sqlite(logFile()).exec(`pragma journal_mode = wal; ${statements}`).close();
}

test.each([
  ['is no database', () => writeFileSync(logFile(), 'not SQLite '.repeat(100)), 'not a database'],
  ['is from a newer version', () => writeLog('pragma user_version = 999'), 'newer version'],
  [
    'fails half-way through migrating',
    () => writeLog('create table bodyGoals (id)'),
    'already exists',
  ],
])('a log that %s is refused and left untouched', async (_problem, prepare, cause) => {
  prepare();
  const before = readFileSync(logFile());

  await expect(openLog(createFileDatabases(folder))).rejects.toMatchObject({
    message: expect.stringContaining(cause),
  });

  expect(readFileSync(logFile()).equals(before)).toBe(true);
});
