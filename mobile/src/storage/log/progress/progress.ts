import { sumBy } from 'es-toolkit';

import type { LocalDate } from '../../../domain/calendar';
import type { Milestone, TrainedWeek } from '../../../domain/progress/milestones';
import { streakOn, type Streak } from '../../../domain/progress/streak';
import type { Log } from '../log';
import { readMilestones, readTrainedWeeks } from './milestones';

export interface Progress {
  weeks: TrainedWeek[];
  workoutCount: number;
  streak: Streak;
  milestones: Milestone[];
}

export async function readProgress(log: Log, today: LocalDate): Promise<Progress> {
  const weeks = await readTrainedWeeks(log);
  const mondays = weeks.map((week) => week.monday);
  return {
    weeks,
    workoutCount: sumBy(weeks, (week) => week.workoutCount),
    streak: streakOn(today, mondays),
    milestones: await readMilestones(log, weeks),
  };
}
