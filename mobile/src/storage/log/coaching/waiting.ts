import type { DailySummary, SharedKind, SharedSession } from '@baseline/contract/shared-items';

import type { Log } from '../log';
import { readCoaches, readUnsentLeaves } from './links';
import { readUnsentSwitches } from './switches';

export const ITEMS_PER_PAGE = 30;

export interface WaitingCounts {
  /** Leaves, switch changes and items together. */
  waiting: number;
  refused: number;
}

export type Waiting = { coachDisplayName: string } & (
  | { type: 'leave' }
  | { type: 'switch'; kind: SharedKind; isOn: boolean }
  | {
      type: 'item';
      kind: SharedKind;
      payload: SharedSession | DailySummary | null;
      isRefused: boolean;
    }
);

async function countItems(log: Log, isRefused: 0 | 1): Promise<number> {
  const { total } = await log
    .selectFrom('outbox')
    .select(log.fn.countAll<number>().as('total'))
    .where('isRefused', '=', isRefused)
    .executeTakeFirstOrThrow();
  return total;
}

export async function readWaitingCounts(log: Log): Promise<WaitingCounts> {
  const choices = [...(await readUnsentLeaves(log)), ...(await readUnsentSwitches(log))];
  return {
    waiting: choices.length + (await countItems(log, 0)),
    refused: await countItems(log, 1),
  };
}

async function readWaitingItems(log: Log, limit: number): Promise<Waiting[]> {
  const rows = await log
    .selectFrom('outbox')
    .innerJoin('coachLinks', 'coachLinks.coachId', 'outbox.coachId')
    .select(['coachDisplayName', 'kind', 'payload', 'isRefused'])
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ coachDisplayName, kind, payload, isRefused }) => ({
    type: 'item',
    coachDisplayName,
    kind,
    payload: payload && JSON.parse(payload),
    isRefused: isRefused === 1,
  }));
}

/** What the server has not taken yet: Leaves and switch changes, and then the items. */
export async function readWaiting(log: Log, itemLimit: number): Promise<Waiting[]> {
  const switches = await readUnsentSwitches(log);
  const coaches = await readCoaches(log);
  const choices = coaches.flatMap(({ coachId, coachDisplayName, status }): Waiting[] => {
    if (status === 'left') return [{ type: 'leave', coachDisplayName }];
    return switches
      .filter((choice) => choice.coachId === coachId)
      .map(({ kind, isOn }) => ({ type: 'switch', coachDisplayName, kind, isOn }));
  });
  return [...choices, ...(await readWaitingItems(log, itemLimit))];
}
