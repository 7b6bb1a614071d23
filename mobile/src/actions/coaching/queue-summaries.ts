import { isEqual } from 'es-toolkit';

import {
  chooseDueSummaries,
  hasScore,
  type DueSummaries,
} from '../../domain/coaching/summary-changes';
import { readSummaryChanges, recordSummaries } from '../../storage/cache/shared-summaries';
import { readSyncProgress } from '../../storage/cache/sync-states';
import { readCopyKeys } from '../../storage/log/coaching/copies';
import { requestCopyCheck } from '../../storage/log/coaching/copy-checks';
import { queueItem, queueRemoval } from '../../storage/log/coaching/outbox';
import { readSwitchesThatAreOn, type SwitchThatIsOn } from '../../storage/log/coaching/switches';
import type { Log } from '../../storage/log/log';
import type { Services } from '../services';
import { todayOn } from '../today';
import { changeCoaching } from './change-coaching';

/** Writing the record of shared summaries and moving a switch take this turn. No request does. */
export const SUMMARIES_TURN = 'summaries';

async function queueIfStillOn(
  log: Log,
  shareSwitch: SwitchThatIsOn,
  { summaries, needsCopyCheck }: DueSummaries,
): Promise<void> {
  const stillOn = await readSwitchesThatAreOn(log, 'summary');
  if (!stillOn.some((other) => isEqual(other, shareSwitch))) return;

  if (needsCopyCheck) await requestCopyCheck(log, shareSwitch.coachId);
  for (const summary of summaries) {
    const item = { ...shareSwitch, key: summary.date };
    if (hasScore(summary)) await queueItem(log, item, JSON.stringify(summary));
    else await queueRemoval(log, item);
  }
}

async function queueForSwitch(services: Services, shareSwitch: SwitchThatIsOn): Promise<void> {
  const { cache, clock } = services;
  const dates = { from: shareSwitch.onSince, to: todayOn(clock) };
  const changes = await readSummaryChanges(cache, shareSwitch.coachId, dates);
  const [oldest] = changes;
  if (!oldest) return;

  const sentDates = await readCopyKeys(services.log, shareSwitch, oldest.summary.date);
  const { hasSeenSamples, history } = await readSyncProgress(cache, dates.to);
  const due = chooseDueSummaries(changes, sentDates, hasSeenSamples && history === null);
  await changeCoaching(services, (log) => queueIfStillOn(log, shareSwitch, due));
  // The record comes last, so that a crash only repeats work.
  await recordSummaries(cache, shareSwitch.coachId, due.summaries);
}

/** It compares every date since the switch went on, so any call makes up for one that failed. */
export function queueSummaries(services: Services): Promise<void> {
  return services.inTurn(SUMMARIES_TURN, async () => {
    for (const shareSwitch of await readSwitchesThatAreOn(services.log, 'summary')) {
      await queueForSwitch(services, shareSwitch);
    }
  });
}
