import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { minutesFromNow } from '../database/time';

interface TryCounter {
  tries: number;
  secondsLeft: number;
}

/** Adds a try to the subject's window, which opens at its first try. */
export function countTry(
  database: Database,
  subjectHash: string,
  windowMin: number,
): Promise<TryCounter> {
  const isOpen = sql`try_counters.expires_at > now()`;
  return database
    .insertInto('try_counters')
    .values({ subject_hash: subjectHash, tries: 1, expires_at: minutesFromNow(windowMin) })
    .onConflict((conflict) =>
      conflict.column('subject_hash').doUpdateSet({
        tries: sql`case when ${isOpen} then try_counters.tries + 1 else 1 end`,
        expires_at: sql`case when ${isOpen} then try_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning([
      'tries',
      sql<number>`ceil(extract(epoch from expires_at - now()))::integer`.as('secondsLeft'),
    ])
    .executeTakeFirstOrThrow();
}
