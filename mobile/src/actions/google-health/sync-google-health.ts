import { isEqual } from 'es-toolkit';

import type { DateRange, LocalDate } from '../../domain/calendar';
import type { DataPoint } from '../../domain/google-health/data-points';
import { findChange } from '../../domain/google-health/find-change';
import {
  afterFailure,
  GOOGLE_KINDS,
  rangeToRead,
  type GoogleKind,
  type ReadState,
} from '../../domain/google-health/read-state';
import type { Cache } from '../../storage/cache/cache';
import {
  readSecondServiceStates,
  saveSecondServiceState,
} from '../../storage/cache/second-service-reads';
import {
  readSecondServiceValues,
  replaceSecondServiceValues,
} from '../../storage/cache/second-service-values';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { todayOn } from '../today';
import { readConnection, whileConnected, writeConnection, type Connection } from './connection';
import { GoogleError } from './google-error';
import { readDataPoints } from './health-api';
import { createSession, type Session } from './session';

const SYNC_TURN = 'googleSync';

interface KindRead {
  before: ReadState;
  after: ReadState;
  range: DateRange;
  points: DataPoint[];
}

function stateOf(kind: GoogleKind, states: ReadState[]): ReadState {
  return states.find((state) => state.kind === kind) ?? { kind, readUntil: null, problem: null };
}

async function readKind(session: Session, before: ReadState, today: LocalDate): Promise<KindRead> {
  const range = rangeToRead(before, today);
  try {
    const points = await readDataPoints(session, before.kind, range);
    return { before, after: { ...before, readUntil: today, problem: null }, range, points };
  } catch (error) {
    if (!(error instanceof GoogleError)) throw error;
    return { before, after: afterFailure(before, error.problem), range, points: [] };
  }
}

async function storeReads(transaction: Cache, reads: KindRead[]): Promise<void> {
  const states = await readSecondServiceStates(transaction);
  for (const { before, after, range, points } of reads) {
    const { kind } = before;
    // If the cache was emptied meanwhile, these weeks must not pass for the whole history.
    if (stateOf(kind, states).readUntil !== before.readUntil) continue;

    const stored = await readSecondServiceValues(transaction, kind, range);
    const change = findChange(range, stored, points);
    if (change) await replaceSecondServiceValues(transaction, kind, change.range, change.values);
    if (!isEqual(before, after)) await saveSecondServiceState(transaction, after);
  }
}

async function readAndStore(services: Services, connection: Connection): Promise<void> {
  const { cache, clock, changes } = services;
  const session = createSession(services, connection.tokens);
  const states = await readSecondServiceStates(cache);
  const today = todayOn(clock);
  const reads = await Promise.all(
    GOOGLE_KINDS.map((kind) => readKind(session, stateOf(kind, states), today)),
  );

  await whileConnected(services, connection, async () => {
    const tokens = session.latestTokens();
    if (tokens !== connection.tokens) await writeConnection(services, { ...connection, tokens });
    await cache.transaction().execute((transaction) => storeReads(transaction, reads));
    changes.announce('googleHealth');
  });
}

/** A failure at Google does not reject: it is noted for the screens, and the stored values stay. */
export function syncGoogleHealth(services: Services): Promise<void> {
  return services.inTurn(SYNC_TURN, async () => {
    // Tokens found before onboarding were left in the keychain by an earlier install.
    const isOnboarded = services.settings.getState().disclaimerAcceptedAtMs !== null;
    if (!services.googleSignIn || !isOnboarded) return;

    const connection = await readConnection(services);
    if (!connection) return;
    await readAndStore(services, connection);
    await rescore(services);
  });
}
