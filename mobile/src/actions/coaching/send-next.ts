import type { SwitchChoice } from '../../domain/coaching/sharing';
import { closeLink, readUnsentLeaves, removeLink } from '../../storage/log/coaching/links';
import {
  markRefused,
  markSent,
  startNextAttempt,
  type OutboxEntry,
} from '../../storage/log/coaching/outbox';
import {
  followServerOff,
  markSwitchSent,
  readUnsentSwitches,
} from '../../storage/log/coaching/switches';
import type { Log } from '../../storage/log/log';
import type { Services } from '../services';
import type { CoachApi } from './api';
import { hasCode } from './api-error';
import { changeCoaching } from './change-coaching';
import { checkCopies } from './check-copies';

async function sendLeave(services: Services, api: CoachApi, coachId: string): Promise<void> {
  await api.leave(coachId);
  await changeCoaching(services, (log) => removeLink(log, coachId));
}

async function sendSwitch(services: Services, api: CoachApi, choice: SwitchChoice): Promise<void> {
  try {
    await api.setSwitch(choice);
  } catch (error) {
    if (!hasCode(error, 'link_ended')) throw error;
    return changeCoaching(services, (log) => closeLink(log, choice.coachId, 'ended'));
  }
  await changeCoaching(services, (log) => markSwitchSent(log, choice));
}

/** Any other error may pass with time, so it is thrown on and the item stays queued. */
function acceptRefusal(log: Log, entry: OutboxEntry, error: unknown): Promise<void> {
  if (hasCode(error, 'link_ended')) return closeLink(log, entry.item.coachId, 'ended');
  if (hasCode(error, 'sharing_off')) return followServerOff(log, entry.item);
  if (hasCode(error, 'bad_request', 'too_large')) return markRefused(log, entry);
  throw error;
}

async function sendItem(services: Services, api: CoachApi, entry: OutboxEntry): Promise<void> {
  try {
    await api.share(entry.item);
  } catch (error) {
    return changeCoaching(services, (log) => acceptRefusal(log, entry, error));
  }
  await changeCoaching(services, (log) => markSent(log, entry));
}

/** Sends one Leave or switch change. False means that none was waiting. */
async function sendNextChoice(services: Services, api: CoachApi): Promise<boolean> {
  const [leave] = await readUnsentLeaves(services.log);
  const [choice] = await readUnsentSwitches(services.log);
  if (leave) await sendLeave(services, api, leave.coachId);
  else if (choice) await sendSwitch(services, api, choice);
  return Boolean(leave ?? choice);
}

export async function sendChoices(services: Services, api: CoachApi): Promise<void> {
  if (await sendNextChoice(services, api)) await sendChoices(services, api);
}

/**
 * Sends one choice, or else one item, or else checks copies. False means that nothing was due. It
 * reads the log afresh each time, so a switch that goes off during a flush stops the very next item.
 */
export async function sendNext(services: Services, api: CoachApi): Promise<boolean> {
  if (await sendNextChoice(services, api)) return true;

  const nowMs = services.clock.nowMs();
  const entry = await services.log.transaction().execute((log) => startNextAttempt(log, nowMs));
  if (!entry) return checkCopies(services, api);
  await sendItem(services, api, entry);
  return true;
}
