import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { DEV_SECRET } from './dev-server';

const START_COMMAND = new URL('../src/commands/start.ts', import.meta.url);

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and gives the exit status. */
  stop(): Promise<number | null>;
}

/** Runs a server on a free loopback port in a process of its own. It cannot send mail. */
export async function startServerProcess(
  databaseUrl: string,
  entry: URL = START_COMMAND,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entry)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: DEV_SECRET,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'sign-in@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exited = once(child, 'exit');
  // A command that is interrupted while the server starts has no `stop` to call yet.
  process.once('exit', () => child.kill());

  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    await exited;
    return child.exitCode;
  }

  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    const url = line.match(/listening at (http:\/\/[\d.:]+)/)?.[1];
    if (!url) continue;
    lines.close();
    // A log that nobody reads would fill the pipe and stall the server.
    child.stdout.resume();
    return { url, stop };
  }
  throw new Error('The server ended before it listened.');
}
