const DAYS_PER_YEAR = 365;

export const DEFAULT_RANGE_DAYS = 30;

export function rangeLabel(rangeDays: number): string {
  return rangeDays === DAYS_PER_YEAR ? '1 year' : `${rangeDays} days`;
}

export const RANGE_OPTIONS = [DEFAULT_RANGE_DAYS, 90, DAYS_PER_YEAR].map((rangeDays) => ({
  value: rangeDays,
  label: rangeLabel(rangeDays),
}));
