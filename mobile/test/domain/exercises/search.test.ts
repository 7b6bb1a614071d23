import fc from 'fast-check';

import { findInCatalogue } from '../../../src/domain/exercises/catalogue';
import { createExerciseSearch } from '../../../src/domain/exercises/search';
import commonNames from '../../fixtures/exercise-names/common.json';

const search = createExerciseSearch([]);
const firstIdFor = (text) => search({ text })[0]?.id;

test('each name common in Strong and Hevy logs finds the right exercise first', () => {
  const found = Object.keys(commonNames).map((name) => [name, firstIdFor(name)]);
  expect(Object.fromEntries(found)).toEqual(commonNames);
});

test.each([
  ['db bench', 'dumbbell-bench-press'],
  ['rdl', 'barbell-romanian-deadlift'],
  ['pullup', 'pull-up'],
  ['ohp', 'barbell-overhead-press'],
  ['squat', 'barbell-squat'],
  ['deadl', 'barbell-deadlift'],
  ['rd', 'barbell-romanian-deadlift'],
  ['pulld', 'lat-pulldown'],
  ['curl ham dumb', 'dumbbell-hammer-curl'],
  ['farmer’s walk', 'dumbbell-farmers-carry'],
  ['chest', 'barbell-bench-press'],
  ['', 'barbell-bench-press'],
])('“%s” finds %s first', (text, id) => {
  expect(firstIdFor(text)).toBe(id);
});

test.each([
  ['shoulders', 'dumbbell-lateral-raise'],
  ['back', 'lat-pulldown'],
  ['legs', 'barbell-squat'],
  ['arms', 'dumbbell-curl'],
  ['core', 'plank'],
])('the muscle group “%s” finds %s', (text, id) => {
  expect(search({ text })).toContain(findInCatalogue(id));
});

test('the user’s own lifts come before the common ones', () => {
  const ownSearch = createExerciseSearch([findInCatalogue('zercher-squat')]);
  const [first, second] = ownSearch({ text: 'squat' });
  expect([first.id, second.id]).toEqual(['zercher-squat', 'barbell-squat']);
});

test('the filters keep to that primary muscle and equipment', () => {
  const found = search({ text: 'curl', muscle: 'hamstrings', equipment: 'dumbbell' });
  expect(found.map(({ id }) => id)).toEqual(['jefferson-curl', 'dumbbell-leg-curl']);
});

test('whatever is typed, no exercise is listed twice', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 3 }), (text) => {
      const found = search({ text });
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});
