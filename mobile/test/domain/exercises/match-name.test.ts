import fc from 'fast-check';

import { loadCatalogue } from '../../../src/domain/exercises/catalogue';
import { matchName } from '../../../src/domain/exercises/match-name';
import commonNames from '../../fixtures/exercise-names/common.json';
import rarerNames from '../../fixtures/exercise-names/rarer.json';

// The right exercise for each name in the two fixtures is model-labelled.
function matchedIds(idsByName) {
  return Object.fromEntries(Object.keys(idsByName).map((name) => [name, matchName(name)?.id]));
}

test('the names commonest in Strong and Hevy logs all match', () => {
  expect(matchedIds(commonNames)).toEqual(commonNames);
});

test('rarer names match too', () => {
  expect(matchedIds(rarerNames)).toEqual(rarerNames);
});

test('every name and alias in the catalogue matches its own exercise', () => {
  const strays = loadCatalogue().flatMap((exercise) =>
    [exercise.name, ...exercise.aliases].filter((name) => matchName(name) !== exercise),
  );
  expect(strays).toEqual([]);
});

test.each([
  ['INCLINE DB FLYES', 'incline-dumbbell-fly'],
  ['Pullups', 'pull-up'],
  ['One Arm Row (KB)', 'single-arm-kettlebell-row'],
  ['Bicep Curl (Resistance Band)', 'band-curl'],
  ['RDL (Hex Bar)', 'trap-bar-romanian-deadlift'],
  ['Skullcrushers (EZ Bar)', 'ez-bar-skull-crusher'],
])('%s matches by its words', (name, id) => {
  expect(matchName(name)?.id).toBe(id);
});

test.each([
  ['Arnold Press (Barbell)', 'has other equipment'],
  ['Bench Press (Band)', 'is not the barbell press with bands'],
  ['Pause Squat (Barbell)', 'has a word more'],
  ['Leg Curl (Machine)', 'could be seated or lying'],
  ['Leg Press 1', 'numbers a machine, not a leg'],
  ['Cable Back Kick', 'is not the triceps kickback'],
  ['Reverse Pec Fly', 'could be dumbbells or a machine'],
  ['Weighted Lunge', 'does not say with what'],
  ['Banded Deadlift', 'could have a barbell too'],
  ['Squat', 'names no equipment'],
  ['Squat Row (Band)', 'is two movements'],
  ['Cable Twist (Down to up)', 'has a direction'],
  ['Blue Machine By The Window', 'is no exercise name'],
  ['(Barbell)', 'names no movement'],
  ['constructor', 'is only a word'],
])('%s matches nothing, because it %s', (name) => {
  expect(matchName(name)).toBeUndefined();
});

test('a name with an unknown word added never matches', () => {
  fc.assert(
    fc.property(fc.constantFrom(...loadCatalogue()), ({ name }) => {
      expect(matchName(`Tempo ${name}`)).toBeUndefined();
    }),
  );
});
