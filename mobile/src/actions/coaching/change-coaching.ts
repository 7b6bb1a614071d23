import type { Log } from '../../storage/log/log';
import type { Services } from '../services';

/** Writes in one transaction, and then tells the screens. */
export async function changeCoaching(
  { log, changes }: Services,
  write: (transaction: Log) => Promise<void>,
): Promise<void> {
  await log.transaction().execute(write);
  changes.announce('coaching');
}
