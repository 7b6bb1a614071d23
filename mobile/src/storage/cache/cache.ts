import type { Kysely } from 'kysely';

import type { RescoreTables } from '../rescore-requests';

export type CacheTables = RescoreTables;

/** The database of what was read from wearables, or a transaction on it. */
export type Cache = Kysely<CacheTables>;
