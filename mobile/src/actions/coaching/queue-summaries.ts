import { isEqual } from 'es-toolkit';

import { findSummaryChanges, type SummaryChange } from '../../domain/coaching/summary-changes';
import { readDailySummaries } from '../../storage/cache/daily-summaries';
import { readSyncProgress } from '../../storage/cache/sync-states';
import { readSharedPayloads } from '../../storage/log/coaching/copies';
import { queueItem, queueRemoval } from '../../storage/log/coaching/outbox';
import { readSwitchesThatAreOn, type SwitchThatIsOn } from '../../storage/log/coaching/switches';
import type { Log } from '../../storage/log/log';
import type { Services } from '../services';
import { todayOn } from '../today';
import { changeCoaching } from './change-coaching';

async function findChanges(
  { log, cache, clock }: Services,
  shareSwitch: SwitchThatIsOn,
): Promise<SummaryChange[]> {
  const dates = { from: shareSwitch.onSince, to: todayOn(clock) };
  const { hasSeenSamples, history } = await readSyncProgress(cache, dates.to);
  return findSummaryChanges(
    await readDailySummaries(cache, dates),
    await readSharedPayloads(log, shareSwitch, dates),
    hasSeenSamples && history === null,
  );
}

async function queueIfStillOn(
  log: Log,
  shareSwitch: SwitchThatIsOn,
  changes: SummaryChange[],
): Promise<void> {
  const stillOn = await readSwitchesThatAreOn(log, 'summary');
  if (!stillOn.some((other) => isEqual(other, shareSwitch))) return;

  for (const { date, payload } of changes) {
    const item = { ...shareSwitch, key: date };
    if (payload === null) await queueRemoval(log, item);
    else await queueItem(log, item, payload);
  }
}

/** It compares every date since the switch went on, so any call makes up for one that failed. */
export function queueSummaries(services: Services): Promise<void> {
  return services.inTurn('queueSummaries', async () => {
    for (const shareSwitch of await readSwitchesThatAreOn(services.log, 'summary')) {
      const changes = await findChanges(services, shareSwitch);
      if (changes.length === 0) continue;
      await changeCoaching(services, (log) => queueIfStillOn(log, shareSwitch, changes));
    }
  });
}
