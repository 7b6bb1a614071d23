import { addDays, daysBetween, mondayOf, type LocalDate } from '../calendar';
import { DAYS_PER_WEEK } from '../durations';

/** Takes the Mondays of the weeks with a workout, oldest first, and gives the streak in each. */
export function streaksOver(mondays: LocalDate[]): number[] {
  let streak = 0;
  return mondays.map((monday, index) => {
    const previous = mondays[index - 1];
    const follows = previous !== undefined && daysBetween(previous, monday) === DAYS_PER_WEEK;
    streak = follows ? streak + 1 : 1;
    return streak;
  });
}

export interface Streak {
  weeks: number;
  longestWeeks: number;
}

/** The week in progress does not break a streak. */
export function streakOn(today: LocalDate, mondays: LocalDate[]): Streak {
  const streaks = streaksOver(mondays);
  const streakIn = (date: LocalDate): number | undefined =>
    streaks[mondays.indexOf(mondayOf(date))];
  return {
    weeks: streakIn(today) ?? streakIn(addDays(today, -DAYS_PER_WEEK)) ?? 0,
    longestWeeks: Math.max(0, ...streaks),
  };
}
