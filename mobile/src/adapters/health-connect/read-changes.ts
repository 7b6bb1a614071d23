import { range } from 'es-toolkit';
import type { GetChangesResults } from 'react-native-health-connect';

import { MS_PER_DAY } from '../../domain/durations';
import type { SampleType } from '../../domain/health/samples';
import type { TimeSpan } from '../../domain/health/time-spans';
import type { HealthChanges } from '../../ports/health-store';
import type { HealthConnect } from './library';
import { recordTypeOf, spanOf } from './record-types';

/** The history permission shows or hides old records without any change being reported. */
interface Token {
  changesToken?: string;
  seesHistory?: boolean;
}

export const EXPIRED_TOKEN = JSON.stringify({} satisfies Token);

function tokenAfter(page: GetChangesResults, seesHistory: boolean): string {
  return JSON.stringify({ changesToken: page.nextChangesToken, seesHistory } satisfies Token);
}

/** Each type has a token of its own, because a deletion does not name its type. */
export async function takeChangeToken(
  healthConnect: HealthConnect,
  type: SampleType,
  seesHistory: boolean,
): Promise<string> {
  const page = await healthConnect.getChanges({ recordTypes: [recordTypeOf(type)] });
  return tokenAfter(page, seesHistory);
}

function instantOnEachDay({ startMs, endMs }: TimeSpan, marginMs: number): number[] {
  return [...range(startMs - marginMs, endMs + marginMs, MS_PER_DAY), endMs + marginMs];
}

/**
 * An edited record looks like a new one, and does not say where it was before. So a written record
 * also counts as a deletion, and names the days on either side. Heart rate is spared: its readings
 * do not move, and there are too many to read a week of them at every refresh.
 */
function sumUp(type: SampleType, pages: GetChangesResults[]): Omit<HealthChanges, 'nextToken'> {
  const written = pages.flatMap((page) => page.upsertionChanges);
  const mayHaveMoved = type !== 'heart_rate' && written.length > 0;
  const marginMs = mayHaveMoved ? MS_PER_DAY : 0;
  return {
    changedAtMs: written.flatMap(({ record }) => instantOnEachDay(spanOf(record), marginMs)),
    hasDeletions: mayHaveMoved || pages.some((page) => page.deletionChanges.length > 0),
  };
}

export async function readChanges(
  healthConnect: HealthConnect,
  type: SampleType,
  tokenText: string,
  seesHistory: boolean,
): Promise<HealthChanges | null> {
  const token = JSON.parse(tokenText) as Token;
  if (!token.changesToken || token.seesHistory !== seesHistory) return null;

  let page = await healthConnect.getChanges({ changesToken: token.changesToken });
  const pages = [page];
  while (page.hasMore && !page.changesTokenExpired) {
    page = await healthConnect.getChanges({ changesToken: page.nextChangesToken });
    pages.push(page);
  }
  if (page.changesTokenExpired) return null;
  return { nextToken: tokenAfter(page, seesHistory), ...sumUp(type, pages) };
}
