const HOURS_PER_HALF_DAY = 12;

/** 12 am is hour 0, and 12 pm is hour 12. */
export function toHourOfDay(hour: number, { isPm }: { isPm: boolean }): number {
  return (hour % HOURS_PER_HALF_DAY) + (isPm ? HOURS_PER_HALF_DAY : 0);
}
