import type { LocalDate } from '../domain/calendar';
import { localDateAt } from '../domain/zoned-time';
import type { Clock } from '../ports/clock';

export function todayOn(clock: Clock): LocalDate {
  return localDateAt(clock.nowMs(), clock.zone());
}
