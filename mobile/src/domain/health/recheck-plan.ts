import { range } from 'es-toolkit';

import { isBodyType } from './samples';
import { DAYS_BEHIND_A_SCORE, DAYS_PER_STEP, type DaysToRead, type SyncState } from './sync-plan';
import type { UtcDays } from './utc-days';

const OLDER_DAYS_PER_RECHECK = 42;
const BODY_DAYS_PER_READ = 365;

export interface RecheckPlan {
  reads: DaysToRead[];
  nextState: SyncState;
}

function inReadsOf(dayCount: number, { type, firstDay, lastDay }: DaysToRead): DaysToRead[] {
  return range(firstDay, lastDay + 1, dayCount).map((day) => ({
    type,
    firstDay: day,
    lastDay: Math.min(day + dayCount - 1, lastDay),
  }));
}

/** Works back through the history, and starts over once it has reached the oldest day. */
function nextOlderDays(state: SyncState, oldestDay: number, recentFromDay: number): UtcDays {
  const beforeDay = state.recheckedFromDay > oldestDay ? state.recheckedFromDay : recentFromDay;
  return {
    firstDay: Math.max(oldestDay, beforeDay - OLDER_DAYS_PER_RECHECK),
    lastDay: beforeDay - 1,
  };
}

/**
 * Body readings are few and often typed in, so all of them are checked. Of any other type, the
 * weeks behind today's scores and six older ones are, so that ten years cost no more than one.
 */
export function planRecheck(state: SyncState, oldestDay: number, today: number): RecheckPlan {
  const { type } = state;
  if (isBodyType(type)) {
    return {
      reads: inReadsOf(BODY_DAYS_PER_READ, { type, firstDay: oldestDay, lastDay: today }),
      nextState: { ...state, recheckedOnDay: today },
    };
  }

  const recent = { firstDay: Math.max(oldestDay, today + 1 - DAYS_BEHIND_A_SCORE), lastDay: today };
  const older = nextOlderDays(state, oldestDay, recent.firstDay);
  return {
    reads: [recent, older].flatMap((days) => inReadsOf(DAYS_PER_STEP, { type, ...days })),
    nextState: { ...state, recheckedOnDay: today, recheckedFromDay: older.firstDay },
  };
}
