import { parseTypedNumber } from '../../src/domain/typed-number';

test.each([
  ['82.5', 82.5],
  ['82,5', 82.5],
  [' 100 ', 100],
  [',5', 0.5],
  ['82.', 82],
  ['٨٢٫٥', 82.5],
  ['۸۲', 82],
])('%j is read as %d', (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});

test.each(['', '.', '-5', '1e3', '1,000.5', 'ten'])('%j is not a number', (text) => {
  expect(parseTypedNumber(text)).toBeNull();
});
