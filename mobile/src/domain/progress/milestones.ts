import type { LocalDate } from '../calendar';
import { streaksOver } from './streak';

export interface DatedWorkout {
  id: string;
  date: LocalDate;
}

/** A week with a workout in it. The id and date are those of its first workout. */
export interface TrainedWeek extends DatedWorkout {
  monday: LocalDate;
  workoutCount: number;
}

export interface Milestone {
  key: string;
  title: string;
  counts: 'workouts' | 'weeks';
  target: number;
  /** Null while it is still to come. */
  earnedBy: DatedWorkout | null;
}

const GOALS: Omit<Milestone, 'earnedBy'>[] = [
  { key: 'workouts-1', title: 'First workout', counts: 'workouts', target: 1 },
  { key: 'workouts-10', title: '10 workouts', counts: 'workouts', target: 10 },
  { key: 'streak-4', title: '4-week streak', counts: 'weeks', target: 4 },
  { key: 'streak-12', title: '12-week streak', counts: 'weeks', target: 12 },
  { key: 'workouts-50', title: '50 workouts', counts: 'workouts', target: 50 },
  { key: 'workouts-100', title: '100 workouts', counts: 'workouts', target: 100 },
];

export const HIGHEST_TARGET = Math.max(...GOALS.map((goal) => goal.target));

/** Both lists are oldest first. Workouts beyond the highest target can be left out. */
export function milestonesOf(workouts: DatedWorkout[], weeks: TrainedWeek[]): Milestone[] {
  const streaks = streaksOver(weeks.map((week) => week.monday));
  return GOALS.map((goal) => {
    const earnedBy =
      goal.counts === 'workouts' ? workouts[goal.target - 1] : weeks[streaks.indexOf(goal.target)];
    return { ...goal, earnedBy: earnedBy ?? null };
  });
}
