import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand } from '../src/commands/run-command';
import { withDatabase } from '../src/database/connect';
import { createApiClient } from './api-client';
import { type AtEnd, withCleanUp } from './clean-up';
import { type PrivateCluster, type StopMode, startPrivateCluster } from './private-cluster';
import { sampleSession } from './samples';
import { startServerProcess } from './server-process';
import { type SharingAthlete, seedSharingAthletes } from './sharing-athletes';

const LOAD = { coaches: 4, athletesPerCoach: 4 };
const PHASE_MS = 2000;
const RETRY_PAUSE_MS = 20;

interface Attempt {
  key: string;
  status: number;
  answeredAtMs: number;
}

async function shareUntil(
  stop: AbortSignal,
  apiUrl: string,
  athlete: SharingAthlete,
): Promise<Attempt[]> {
  const api = createApiClient(apiUrl, athlete.token);
  const attempts: Attempt[] = [];
  while (!stop.aborted) {
    const key = randomUUID();
    const { status } = await api.post('/shared', sampleSession(athlete.coachId, key));
    attempts.push({ key, status, answeredAtMs: Date.now() });
    if (status !== 204) await sleep(RETRY_PAUSE_MS);
  }
  return attempts;
}

/** Gives the time at which the database was back. */
async function interrupt(cluster: PrivateCluster, mode: StopMode): Promise<number> {
  await sleep(PHASE_MS);
  await cluster.stop(mode);
  await sleep(PHASE_MS);
  await cluster.start();
  const backAtMs = Date.now();
  await sleep(PHASE_MS);
  return backAtMs;
}

async function readStoredKeys(databaseUrl: string): Promise<Set<string>> {
  const rows = await withDatabase(databaseUrl, (database) =>
    database.selectFrom('shared_items').select('key').execute(),
  );
  return new Set(rows.map((row) => row.key));
}

async function checkRestart(
  cluster: PrivateCluster,
  apiUrl: string,
  mode: StopMode,
): Promise<void> {
  const athletes = await withDatabase(cluster.url, (database) =>
    seedSharingAthletes(database, LOAD),
  );
  const load = new AbortController();
  const [backAtMs, ...attemptsByAthlete] = await Promise.all([
    interrupt(cluster, mode).finally(() => load.abort()),
    ...athletes.map((athlete) => shareUntil(load.signal, apiUrl, athlete)),
  ]);

  const attempts = attemptsByAthlete.flat();
  const acknowledged = attempts.filter(({ status }) => status === 204);
  const failed = attempts.filter(({ status }) => status !== 204);
  const storedKeys = await readStoredKeys(cluster.url);
  const lost = acknowledged.filter(({ key }) => !storedKeys.has(key));
  const afterRestart = acknowledged.filter(({ answeredAtMs }) => answeredAtMs > backAtMs);
  console.log(
    `${mode} stop: ${acknowledged.length} acknowledged (${afterRestart.length} after the restart), ` +
      `${failed.length} failed, ${lost.length} lost`,
  );

  if (lost.length > 0) throw new Error('Acknowledged items were lost.');
  if (afterRestart.length === 0) throw new Error('The API did not recover.');
  if (failed.some(({ status }) => status < 500)) {
    throw new Error('A failure was not a 5xx, so a phone would not have tried again.');
  }
}

async function checkBothStops(atEnd: AtEnd): Promise<void> {
  const cluster = await startPrivateCluster();
  atEnd(cluster.remove);
  const server = await startServerProcess(cluster.url);
  atEnd(server.stop);
  for (const mode of ['fast', 'immediate'] as const) await checkRestart(cluster, server.url, mode);
}

await runCommand(() => withCleanUp(checkBothStops));
