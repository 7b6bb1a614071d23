import { pick } from 'es-toolkit';

import {
  CALIBRATION_NIGHTS,
  type DailyScore,
  type DayScores,
  type SleepScore,
} from '../../src/domain/scores/daily-score';

const HEADINGS = ['date', 'asleep min', 'in bed min', 'sleep', 'recovery', 'strain'];
const COLUMN_WIDTH = 10;
const NOTHING = '-';

function nightMinutes(sleep: SleepScore): Record<'asleepMin' | 'inBedMin', number | null> {
  if (sleep.status !== 'ready') return { asleepMin: null, inBedMin: null };
  const { asleepMin, inBedMin } = sleep.night;
  return { asleepMin: Math.round(asleepMin), inBedMin: Math.round(inBedMin) };
}

function outcomeOf(score: DailyScore): Pick<DailyScore, 'value' | 'status' | 'factors'> {
  return pick(score, ['value', 'status', 'factors']);
}

export function daysAsJson(days: DayScores[]): string {
  const rows = days.map(({ sleep, recovery, strain }) => ({
    date: sleep.date,
    ...nightMinutes(sleep),
    sleep: outcomeOf(sleep),
    recovery: outcomeOf(recovery),
    strain: outcomeOf(strain),
  }));
  return JSON.stringify(rows, null, 2);
}

function cellOf(score: DailyScore): string | number | null {
  if (score.status === 'calibrating') return `${score.nightCount} of ${CALIBRATION_NIGHTS}`;
  return score.value;
}

export function daysAsTable(days: DayScores[]): string {
  const rows = days.map(({ sleep, recovery, strain }) => {
    const { asleepMin, inBedMin } = nightMinutes(sleep);
    return [sleep.date, asleepMin, inBedMin, ...[sleep, recovery, strain].map(cellOf)];
  });
  return [HEADINGS, ...rows]
    .map((cells) => cells.map((cell) => String(cell ?? NOTHING).padStart(COLUMN_WIDTH)).join('  '))
    .join('\n');
}
