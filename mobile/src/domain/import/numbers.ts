import { UserError } from '../user-error';
import { quote, RowProblem } from './row-problem';

export type DecimalMark = '.' | ',';

/** Far beyond any real weight, count, time or distance. */
const MAX_AMOUNT = 1e8;

const NUMBER_SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,'\s]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([.'\s]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};
const GROUP_MARKS: Record<DecimalMark, RegExp> = { '.': /[,'\s]/g, ',': /[.'\s]/g };

function readWith(mark: DecimalMark, text: string): number | null {
  if (!NUMBER_SHAPES[mark].test(text)) return null;
  return Number(text.replace(GROUP_MARKS[mark], '').replace(',', '.'));
}

/** The marks for which the cells hold a number that can be read in no other way. */
export function decimalMarksIn(cells: string[]): DecimalMark[] {
  const needs = (mark: DecimalMark, other: DecimalMark): DecimalMark[] =>
    cells.some((text) => NUMBER_SHAPES[mark].test(text) && !NUMBER_SHAPES[other].test(text))
      ? [mark]
      : [];
  return [...needs('.', ','), ...needs(',', '.')];
}

/** The file's decimal mark is asked for only when the number could be either, as 1,250 can. */
export function parseNumber(cell: string, findDecimalMark: () => DecimalMark | null): number {
  const text = cell.normalize('NFKC');
  const [withPoint, withComma] = [readWith('.', text), readWith(',', text)];
  const value = withPoint ?? withComma;
  if (value === null) throw new RowProblem(`${quote(cell)} is not a number.`);
  if (Math.abs(value) > MAX_AMOUNT) throw new RowProblem(`${quote(cell)} is too large.`);
  if (withComma === null || withComma === value) return value;

  const mark = findDecimalMark();
  if (mark === null) {
    throw new UserError(
      `The number ${quote(cell)} could have a decimal mark or a thousands separator. Save the file without thousands separators, or export it again.`,
    );
  }
  return mark === ',' ? withComma : value;
}
