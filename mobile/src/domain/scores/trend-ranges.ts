export const TREND_DAYS = { fourWeeks: 28, threeMonths: 91, twelveMonths: 365 };
