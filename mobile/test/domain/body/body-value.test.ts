import fc from 'fast-check';

import { toShownValue, typedBodyValueSchema } from '../../../src/domain/body/body-value';

const read = (text, metric = 'weight', unit = 'kg') =>
  typedBodyValueSchema(metric, unit).safeParse(text);
const messageOf = (result) => result.error.issues[0].message;

test('a decimal comma is read as a point', () => {
  expect(read('82,5').data).toBe(82.5);
});

test('pounds are stored as kilograms', () => {
  expect(read('180', 'lean_mass', 'lb').data).toBeCloseTo(81.647, 3);
});

test('body fat stays a percentage for someone who uses pounds', () => {
  expect(read('18', 'body_fat', 'lb').data).toBe(18);
});

test.each(['2', '70'])('a body fat of %s is allowed', (text) => {
  expect(read(text, 'body_fat').success).toBe(true);
});

test.each(['1.9', '70.1', '0.18'])('a body fat of %s is refused', (text) => {
  expect(messageOf(read(text, 'body_fat'))).toBe('Enter a value from 2 to 70%.');
});

test.each(['0', '1000.1'])('a weight of %s kg is refused', (text) => {
  expect(messageOf(read(text))).toBe('Enter a value above 0 and up to 1000 kg.');
});

test('the limit is named in the user’s unit', () => {
  expect(messageOf(read('2300', 'weight', 'lb'))).toBe('Enter a value above 0 and up to 2204 lb.');
});

test.each(['', 'heavy', '-80', '8.0.1'])('"%s" is no number', (text) => {
  expect(messageOf(read(text))).toBe('Enter a number.');
});

test('a weight is shown as it was typed, in either unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), fc.constantFrom('kg', 'lb'), (tenths, unit) => {
      const storedKg = read(String(tenths / 10), 'weight', unit).data;
      expect(toShownValue(storedKg, unit)).toBeCloseTo(tenths / 10, 9);
    }),
  );
});
