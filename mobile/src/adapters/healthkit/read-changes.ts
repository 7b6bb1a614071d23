import type { QueryOptionsWithAnchor } from '@kingstinct/react-native-healthkit';

import { MS_PER_DAY } from '../../domain/durations';
import type { SampleType } from '../../domain/health/samples';
import type { HealthChanges } from '../../ports/health-store';
import { quantityOf, SLEEP } from './identifiers';
import type { HealthKit } from './library';

const SAMPLES_PER_PAGE = 1000;
const FILTER_EDGE_MS = 2 * MS_PER_DAY;

/** The library's two messages for an anchor that it cannot decode. */
const UNREADABLE_ANCHOR = /Invalid base64|Error recreating/;

/** The date stays fixed for the life of the anchor, and keeps it from paging through history. */
interface Token {
  sinceMs: number;
  anchor?: string;
}

interface Page {
  samples: readonly { startDate: Date }[];
  deletedSamples: readonly unknown[];
  newAnchor: string;
}

/** To this token, every sample from that date on is new. */
export function tokenWithoutAnchor(sinceMs: number): string {
  return JSON.stringify({ sinceMs } satisfies Token);
}

function readPage(
  healthKit: HealthKit,
  type: SampleType,
  { sinceMs, anchor }: Token,
): Promise<Page> {
  const options: QueryOptionsWithAnchor = {
    anchor,
    limit: SAMPLES_PER_PAGE,
    filter: { date: { startDate: new Date(sinceMs) } },
  };
  if (type === 'sleep') return healthKit.queryCategorySamplesWithAnchor(SLEEP, options);
  const { identifier, unit } = quantityOf(type);
  return healthKit.queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
}

async function readAllPages(
  healthKit: HealthKit,
  type: SampleType,
  firstToken: Token,
): Promise<HealthChanges> {
  const changedAtMs: number[] = [];
  let hasDeletions = false;
  let token = firstToken;
  let page: Page;
  do {
    page = await readPage(healthKit, type, token);
    changedAtMs.push(...page.samples.map((sample) => sample.startDate.getTime()));
    hasDeletions ||= page.deletedSamples.length > 0;
    token = { ...token, anchor: page.newAnchor };
  } while (page.samples.length > 0 || page.deletedSamples.length > 0);
  return { nextToken: JSON.stringify(token), changedAtMs, hasDeletions };
}

export async function takeChangeToken(
  healthKit: HealthKit,
  type: SampleType,
  sinceMs: number,
): Promise<string> {
  const { nextToken } = await readAllPages(healthKit, type, { sinceMs });
  return nextToken;
}

/**
 * A newly connected wearable writes its past weeks. When new samples reach the edge of the filter,
 * more may lie beyond it, where the anchor cannot see them.
 */
function mayHideMore({ changedAtMs }: HealthChanges, { sinceMs }: Token): boolean {
  return changedAtMs.some((instantMs) => instantMs < sinceMs + FILTER_EDGE_MS);
}

export async function readChanges(
  healthKit: HealthKit,
  type: SampleType,
  tokenText: string,
): Promise<HealthChanges | null> {
  const token = JSON.parse(tokenText) as Token;
  try {
    const changes = await readAllPages(healthKit, type, token);
    return mayHideMore(changes, token) ? null : changes;
  } catch (error) {
    if (UNREADABLE_ANCHOR.test(String(error))) return null;
    throw error;
  }
}
