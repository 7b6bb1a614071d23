import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { database } from './world';

const GATE = 1;

async function countWaiting() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

/** Starts a call and returns once it has been answered or is waiting for a lock. */
export async function runUntilBlocked(call) {
  const waitingBefore = await countWaiting();
  let isAnswered = false;
  const reply = call().finally(() => (isAnswered = true));
  while (!isAnswered && (await countWaiting()) === waitingBefore) await sleep(5);
  return { reply };
}

/**
 * Lets `write` insert its row into `table`, runs `meanwhile`, and only then lets the write commit.
 * Gives the write's reply and the result of `meanwhile`.
 */
export async function withSlowCommit(table, write, meanwhile) {
  await sql`
    create sequence inserts_seen;
    create function hold_first_insert() returns trigger language plpgsql as $$ begin
      if nextval('inserts_seen') = 1 then perform pg_advisory_xact_lock(${sql.lit(GATE)}); end if;
      return null;
    end $$;
    create trigger hold after insert on ${sql.table(table)}
    for each row execute function hold_first_insert();
  `.execute(database);
  try {
    const { held, result } = await database.transaction().execute(async (gate) => {
      await sql`select pg_advisory_xact_lock(${GATE})`.execute(gate);
      return { held: await runUntilBlocked(write), result: await meanwhile() };
    });
    return { reply: await held.reply, result };
  } finally {
    await sql`drop function hold_first_insert cascade; drop sequence inserts_seen`.execute(
      database,
    );
  }
}
