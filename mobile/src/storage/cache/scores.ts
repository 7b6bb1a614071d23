import type { DateRange, LocalDate } from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';
import {
  missingScores,
  type DayScores,
  type DayScoreValues,
  type ScoreKind,
} from '../../domain/scores/daily-score';
import { insertRows } from '../insert-rows';
import type { Cache } from './cache';

export async function readDayScores(cache: Cache, date: LocalDate): Promise<DayScores> {
  const row = await cache
    .selectFrom('scores')
    .select('scoresJson')
    .where('date', '=', date)
    .executeTakeFirst();
  return row ? (JSON.parse(row.scoresJson) as DayScores) : missingScores(date);
}

/** Oldest first, leaving out the dates on which no score has a number. */
export function readScoreValues(cache: Cache, { from, to }: DateRange): Promise<DayScoreValues[]> {
  return cache
    .selectFrom('scores')
    .select(['date', 'sleep', 'recovery', 'strain'])
    .where((row) => row.between('date', from, to))
    .where((row) => row.fn.coalesce('sleep', 'recovery', 'strain'), 'is not', null)
    .orderBy('date')
    .execute();
}

/** Oldest first, leaving out the dates on which that score has no number. */
export async function readScoreSeries(
  cache: Cache,
  kind: ScoreKind,
  range: DateRange,
): Promise<DatedValue[]> {
  const days = await readScoreValues(cache, range);
  return days.flatMap(({ date, [kind]: value }) => (value === null ? [] : [{ date, value }]));
}

/** The dates that have health data, or scores that may have lost theirs. */
export async function readDatesToScore(cache: Cache, from: LocalDate): Promise<LocalDate[]> {
  const rows = await cache
    .selectFrom('healthDays')
    .select('date')
    .where('date', '>=', from)
    .union(cache.selectFrom('secondServiceValues').select('date').where('date', '>=', from))
    .union(cache.selectFrom('scores').select('date').where('date', '>=', from))
    .execute();
  return rows.map((row) => row.date);
}

export async function saveScores(cache: Cache, days: DayScores[]): Promise<void> {
  const rows = days.map((scores) => ({
    date: scores.sleep.date,
    sleep: scores.sleep.value,
    recovery: scores.recovery.value,
    strain: scores.strain.value,
    scoresJson: JSON.stringify(scores),
  }));
  const dates = rows.map((row) => row.date);
  await cache.transaction().execute(async (transaction: Cache) => {
    await transaction.deleteFrom('scores').where('date', 'in', dates).execute();
    await insertRows(transaction, 'scores', rows);
  });
}
