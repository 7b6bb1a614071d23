import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_FOLDER = path.join(__dirname, '../..');

/** Gives what the command printed, and throws if it fails. */
export function runExpo(...commandWords: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandWords], {
    cwd: APP_FOLDER,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
