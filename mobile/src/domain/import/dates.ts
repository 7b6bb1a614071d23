import { fromDayNumber, toDayNumber, type LocalDate } from '../calendar';
import { MS_PER_DAY, SECONDS_PER_DAY } from '../durations';
import { UserError } from '../user-error';
import { MONTH_COUNT, monthNamed } from './month-names';
import { quote, RowProblem } from './row-problem';
import { parseClock } from './times';

/** What the user's clock showed. The files name no zone. */
export interface WallTime {
  date: LocalDate;
  /** Null in a file without clock times. */
  secondOfDay: number | null;
}

export type DateOrder = 'dayFirst' | 'monthFirst';
type DateParts = [year: number, month: number, day: number];

const DATE_THEN_CLOCK = /^(.+?)(?:(?:t|,? |,| at )(\d{1,2}:\d\d.*))?$/;
const YEAR_FIRST = /^(\d{4})[-/.年년] ?(\d{1,2})[-/.月월] ?(\d{1,2})[.日일]?$/;
/** Chinese, Japanese and Korean name a month by its number. */
const DAY_THEN_MONTH_NUMBER = /^(\d{1,2}) (\d{1,2})[月월] (\d{4})$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})[-. ]+(?:de )?(\D+)(\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY = /^(\D+) (\d{1,2}),? (\d{4})$/;
/** Days since the spreadsheets' day zero. 30000 fell in 1982. */
const SPREADSHEET_SERIAL = /^([3-9]\d{4})(?:[.,](\d+))?$/;
const SPREADSHEET_DAY_ZERO = toDayNumber('1899-12-30');
const FIRST_YEAR = 1971;

function splitDateAndClock(cell: string): [string, string | undefined] {
  const [, date = '', clock] = DATE_THEN_CLOCK.exec(cell.normalize('NFKC').toLowerCase()) ?? [];
  return [date.trim(), clock];
}

/** Null unless a number over 12 shows which of the two is the day. */
export function dateOrderOf(cells: string[]): DateOrder | null {
  const dates = cells.map((cell) => YEAR_LAST.exec(splitDateAndClock(cell)[0]) ?? []);
  const isDayFirst = dates.some(([, first]) => Number(first) > MONTH_COUNT);
  const isMonthFirst = dates.some(([, , , second]) => Number(second) > MONTH_COUNT);
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

function readYearFirst(text: string): DateParts | null {
  const [, year, month, day] =
    YEAR_FIRST.exec(text.replace(DAY_THEN_MONTH_NUMBER, '$3-$2-$1')) ?? [];
  return year ? [Number(year), Number(month), Number(day)] : null;
}

function readMonthName(text: string): DateParts | null {
  const dayFirst = text.replace(MONTH_NAME_THEN_DAY, '$2 $1 $3');
  const [, day, name, year] = DAY_THEN_MONTH_NAME.exec(dayFirst) ?? [];
  if (!name) return null;

  const month = monthNamed(name);
  // Leaving out only these rows would import the few months that happen to look like English.
  if (month === null) {
    throw new UserError(
      `The month in ${quote(text)} is not one that can be read. Set the other app to English, and export again.`,
    );
  }
  return [Number(year), month, Number(day)];
}

function readYearLast(text: string, findOrder: () => DateOrder | null): DateParts | null {
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return null;

  const order = separator === '.' || first === second ? 'dayFirst' : findOrder();
  if (order === null) {
    throw new UserError(
      `The date ${quote(text)} could have the day or the month first. Save the file with dates like 2026-12-31, or export it again.`,
    );
  }
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  return [Number(year), Number(month), Number(day)];
}

function toLocalDate([writtenYear, month, day]: DateParts): LocalDate | null {
  const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= FIRST_YEAR && midnight.getUTCMonth() === month - 1;
  return exists ? fromDayNumber(midnight.getTime() / MS_PER_DAY) : null;
}

function readSerial(cell: string): WallTime | null {
  const [, days, fraction] = SPREADSHEET_SERIAL.exec(cell) ?? [];
  if (!days) return null;
  return {
    date: fromDayNumber(SPREADSHEET_DAY_ZERO + Number(days)),
    secondOfDay: fraction ? Math.round(Number(`0.${fraction}`) * SECONDS_PER_DAY) : null,
  };
}

/** The file's order of day and month is asked for only when the date could be either. */
export function parseWallTime(cell: string, findOrder: () => DateOrder | null): WallTime {
  const serial = readSerial(cell);
  if (serial) return serial;

  const [text, clock] = splitDateAndClock(cell);
  const parts = readYearFirst(text) ?? readYearLast(text, findOrder) ?? readMonthName(text);
  const date = parts && toLocalDate(parts);
  const secondOfDay = clock === undefined ? null : parseClock(clock);
  if (!date || (secondOfDay ?? 0) >= SECONDS_PER_DAY) {
    throw new RowProblem(cell === '' ? 'It has no date.' : `${quote(cell)} is not a date.`);
  }
  return { date, secondOfDay };
}
