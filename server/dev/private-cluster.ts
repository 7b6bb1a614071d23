import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** `fast` is an orderly shutdown. `immediate` is a crash, from which the next start recovers. */
export type StopMode = 'fast' | 'immediate';

export interface PrivateCluster {
  url: string;
  start(): Promise<void>;
  stop(mode: StopMode): Promise<void>;
  remove(): Promise<void>;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL does not run as root, so root hands the cluster to the `postgres` user. */
async function clusterOwner(): Promise<{ uid: number; gid: number }> {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  const user = await run('id', ['-u', 'postgres']);
  const group = await run('id', ['-g', 'postgres']);
  return { uid: Number(user.stdout), gid: Number(group.stdout) };
}

/** Starts a PostgreSQL that nothing else uses, in a temporary folder. Needs `pg_ctl` on PATH. */
export async function startPrivateCluster(): Promise<PrivateCluster> {
  const owner = await clusterOwner();
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'baseline-cluster-'));
  await chown(folder, owner.uid, owner.gid);

  async function control(...words: string[]): Promise<void> {
    await run('pg_ctl', [...words, '--pgdata', 'data'], { ...owner, cwd: folder });
  }

  const cluster: PrivateCluster = {
    url: `postgres://baseline@127.0.0.1:${port}/postgres`,
    start: () => control('start', '--log', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`),
    stop: (mode) => control('stop', '--mode', mode),
    async remove() {
      await cluster.stop('immediate').finally(() => rm(folder, { recursive: true }));
    },
  };
  await control('init', '-o', '--username baseline --auth trust --encoding UTF8');
  await cluster.start();
  return cluster;
}
