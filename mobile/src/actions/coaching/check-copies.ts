import type { CoachCopies, DailySummary } from '@baseline/contract/shared-items';

import { recordMissingSummaries } from '../../storage/cache/shared-summaries';
import { takeVersion } from '../../storage/log/coaching/account';
import { replaceCopies } from '../../storage/log/coaching/copies';
import { finishCopyCheck, readDueCopyChecks } from '../../storage/log/coaching/copy-checks';
import { readCopiesOfDeletedWorkouts } from '../../storage/log/coaching/deleted-workouts';
import { queueRemoval } from '../../storage/log/coaching/outbox';
import { isSwitchOn } from '../../storage/log/coaching/switches';
import type { Log } from '../../storage/log/log';
import type { Services } from '../services';
import type { CoachApi } from './api';
import { changeCoaching } from './change-coaching';
import { queueSummaries, SUMMARIES_TURN } from './queue-summaries';

async function saveCopies(log: Log, coachId: string, copies: CoachCopies): Promise<void> {
  if (!(await finishCopyCheck(log, coachId))) return;

  const summaryDates = copies.summaries.map((summary) => summary.date);
  await replaceCopies(log, { coachId, kind: 'session' }, copies.sessionKeys);
  await replaceCopies(log, { coachId, kind: 'summary' }, summaryDates);
  // An earlier phone's clock may have run ahead, and its versions must not beat this one's.
  await takeVersion(log, copies.lastVersion);

  if (!(await isSwitchOn(log, { coachId, kind: 'session' }))) return;
  for (const copy of await readCopiesOfDeletedWorkouts(log, coachId)) await queueRemoval(log, copy);
}

function saveSummaries(
  { log, cache, inTurn }: Services,
  coachId: string,
  summaries: DailySummary[],
): Promise<void> {
  return inTurn(SUMMARIES_TURN, async () => {
    if (!(await isSwitchOn(log, { coachId, kind: 'summary' }))) return;
    await recordMissingSummaries(cache, coachId, summaries);
  });
}

/**
 * Asks the server what a coach has, where the phone may have lost track: after a sign-in, a time
 * with a switch off, or the loss of the health cache. False means that no check was due.
 */
export async function checkCopies(services: Services, api: CoachApi): Promise<boolean> {
  const dueChecks = await readDueCopyChecks(services.log);
  for (const { coachId } of dueChecks) {
    const copies = await api.listCopies(coachId);
    await changeCoaching(services, (log) => saveCopies(log, coachId, copies));
    await saveSummaries(services, coachId, copies.summaries);
    await queueSummaries(services);
  }
  return dueChecks.length > 0;
}
