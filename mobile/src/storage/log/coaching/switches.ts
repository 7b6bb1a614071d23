import type { SharedKind } from '@baseline/contract/shared-items';
import type { NotNull } from 'kysely';

import type { LocalDate } from '../../../domain/calendar';
import type { SwitchChoice, SwitchId } from '../../../domain/coaching/sharing';
import type { Log } from '../log';

export interface SwitchThatIsOn extends SwitchId {
  onSince: LocalDate;
}

export function readSwitchesThatAreOn(log: Log, kind: SharedKind): Promise<SwitchThatIsOn[]> {
  return log
    .selectFrom('shareSwitches')
    .select(['coachId', 'kind', 'onSince'])
    .where('kind', '=', kind)
    .where('onSince', 'is not', null)
    .$narrowType<{ onSince: NotNull }>()
    .execute();
}

export async function isSwitchOn(log: Log, { coachId, kind }: SwitchId): Promise<boolean> {
  return (await readSwitchesThatAreOn(log, kind)).some((other) => other.coachId === coachId);
}

export async function readUnsentSwitches(log: Log): Promise<SwitchChoice[]> {
  const rows = await log
    .selectFrom('shareSwitches')
    .selectAll()
    .where('isUnsent', '=', 1)
    .execute();
  return rows.map(({ coachId, kind, onSince }) => ({ coachId, kind, isOn: onSince !== null }));
}

export async function turnOn(
  log: Log,
  { coachId, kind }: SwitchId,
  today: LocalDate,
): Promise<void> {
  await log
    .updateTable('shareSwitches')
    .set({ onSince: today, isUnsent: 1 })
    .where(({ and }) => and({ coachId, kind }))
    .where('onSince', 'is', null)
    .execute();
}

async function removeQueuedItems(log: Log, { coachId, kind }: SwitchId): Promise<void> {
  await log
    .deleteFrom('outbox')
    .where(({ and }) => and({ coachId, kind }))
    .execute();
}

/** Call it in a transaction. */
export async function turnOff(log: Log, { coachId, kind }: SwitchId): Promise<void> {
  await log
    .updateTable('shareSwitches')
    .set({ onSince: null, isUnsent: 1 })
    .where(({ and }) => and({ coachId, kind }))
    .execute();
  await removeQueuedItems(log, { coachId, kind });
}

/** Call it in a transaction. A choice that the server has yet to hear of is newer, and stands. */
export async function followServerOff(log: Log, { coachId, kind }: SwitchId): Promise<void> {
  const followed = await log
    .updateTable('shareSwitches')
    .set({ onSince: null })
    .where(({ and }) => and({ coachId, kind, isUnsent: 0 }))
    .returning('kind')
    .executeTakeFirst();
  if (followed) await removeQueuedItems(log, { coachId, kind });
}

/** A switch that was moved again while its request was under way stays unsent. */
export async function markSwitchSent(
  log: Log,
  { coachId, kind, isOn }: SwitchChoice,
): Promise<void> {
  await log
    .updateTable('shareSwitches')
    .set({ isUnsent: 0 })
    .where(({ and }) => and({ coachId, kind }))
    .where('onSince', isOn ? 'is not' : 'is', null)
    .execute();
}
