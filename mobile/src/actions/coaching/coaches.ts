import { noop } from 'es-toolkit';

import type { SwitchChoice } from '../../domain/coaching/sharing';
import { skipBackoff } from '../../storage/log/coaching/account';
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
import { queueSummaries } from './queue-summaries';
import { sendChoices } from './send-next';
import { withApi } from './session';

export function joinCoach(services: Services, inviteCode: string): Promise<void> {
  return withApi(services, async (api) => {
    // Sent afterwards, an earlier Leave of the same coach would end the new link.
    await sendChoices(services, api);
    const link = await api.join(inviteCode);
    await changeCoaching(services, (log) => saveServerLink(log, link));
  });
}

/** Takes effect on the phone at once, offline too. */
export async function setSharing(services: Services, choice: SwitchChoice): Promise<void> {
  await changeCoaching(services, async (log) => {
    if (choice.isOn) await turnOn(log, choice, todayOn(services.clock));
    else await turnOff(log, choice);
    await skipBackoff(log);
  });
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
