import { type RawBuilder, sql } from 'kysely';

/** The database's clock, on which all copies of the server agree. */
export const NOW = sql<string>`now()`;

export function minutesFromNow(minutes: number): RawBuilder<string> {
  return sql`now() + make_interval(mins => ${minutes})`;
}
