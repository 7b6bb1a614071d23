import { noop } from 'es-toolkit';

import type { SwitchChoice, SwitchId } from '../../domain/coaching/sharing';
import { forgetSummaries } from '../../storage/cache/shared-summaries';
import { skipBackoff } from '../../storage/log/coaching/account';
import { requestCopyCheck } from '../../storage/log/coaching/copy-checks';
import {
  closeLink,
  readCoaches,
  removeLink,
  saveServerLink,
} from '../../storage/log/coaching/links';
import { turnOff, turnOn } from '../../storage/log/coaching/switches';
import type { Services } from '../services';
import { todayOn } from '../today';
import { changeCoaching } from './change-coaching';
import { startFlush } from './flush-outbox';
import { queueSummaries, SUMMARIES_TURN } from './queue-summaries';
import { sendChoices } from './send-next';
import { withApi } from './session';

export async function joinCoach(services: Services, inviteCode: string): Promise<void> {
  await withApi(services, async (api) => {
    // Sent afterwards, an earlier Leave of the same coach would end the new link.
    await sendChoices(services, api);
    const link = await api.join(inviteCode);
    await changeCoaching(services, (log) => saveServerLink(log, link));
  });
  startFlush(services);
}

async function startSharing(services: Services, shareSwitch: SwitchId): Promise<void> {
  const { coachId, kind } = shareSwitch;
  // The record may name a summary that an earlier Off took out of the queue.
  if (kind === 'summary') await forgetSummaries(services.cache, coachId);
  await changeCoaching(services, async (log) => {
    await turnOn(log, shareSwitch, todayOn(services.clock));
    await requestCopyCheck(log, coachId);
    await skipBackoff(log);
  });
}

function stopSharing(services: Services, shareSwitch: SwitchId): Promise<void> {
  return changeCoaching(services, async (log) => {
    await turnOff(log, shareSwitch);
    await skipBackoff(log);
  });
}

/** Takes effect on the phone at once, offline too. */
export async function setSharing(services: Services, choice: SwitchChoice): Promise<void> {
  await services.inTurn(SUMMARIES_TURN, () =>
    choice.isOn ? startSharing(services, choice) : stopSharing(services, choice),
  );
  // The choice is saved, and the next refresh makes up for a failure here.
  await queueSummaries(services).catch(noop);
  startFlush(services);
}

/** Takes effect on the phone at once, offline too. */
export async function leaveCoach(services: Services, coachId: string): Promise<void> {
  await changeCoaching(services, async (log) => {
    await closeLink(log, coachId, 'left');
    await skipBackoff(log);
  });
  startFlush(services);
}

/** Rejects unless the server has heard of every Leave. */
export async function leaveAllCoaches(services: Services): Promise<void> {
  await changeCoaching(services, async (log) => {
    for (const { coachId } of await readCoaches(log)) await closeLink(log, coachId, 'left');
  });
  await withApi(services, (api) => sendChoices(services, api));
}

export function dismissEndedLink(services: Services, coachId: string): Promise<void> {
  return changeCoaching(services, (log) => removeLink(log, coachId));
}
