import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkExercise } from '../src/checks/check-exercise';
import { pictureProblems } from '../src/checks/check-scene';
import { duplicateProblems } from '../src/checks/duplicates';
import { barbell } from '../src/gear/bars';
import { prop } from '../src/gear/gear';
import { dumbbells } from '../src/gear/hand-weights';
import { box, disc } from '../src/gear/shapes';
import { fitCamera } from '../src/render/camera';
import { LEFT, point } from '../src/space';
import { curl } from '../src/vocabulary/arm-actions';
import { seated } from '../src/vocabulary/bench-positions';
import { form } from '../src/vocabulary/form';
import { barOnBack, neutralGrip } from '../src/vocabulary/holds';
import { adjustArms, adjustLegs, arms, camera, legs, pin } from '../src/vocabulary/joints';
import { barOverMidFoot, squat } from '../src/vocabulary/leg-actions';
import type { Recipe } from '../src/vocabulary/recipe';
import { left } from '../src/vocabulary/sides';
import { sceneOf } from './sample-scene';

const backSquat = [squat(), barOnBack, barOverMidFoot, barbell];

const FAULTS: [fault: string, recipe: Recipe, problem: RegExp][] = [
  ['a foot out of reach', [seated, adjustLegs({ forward: 0.95 })], /^reach/m],
  ['one planted foot in the air', [seated, left(adjustLegs({ up: 0.08 }))], /^floating.*leftFoot/m],
  ['a body in the air', [legs({}), pin('hips', { up: 1.2 })], /^floating/m],
  ['a body through the floor', [legs({ hip: 90 }), pin('hips', { up: 0 })], /^floor/m],
  [
    'a thin bar through the chest',
    prop('bar', () => [disc(point(0, 1.3, 0.03), LEFT, 0.005, 1)]),
    /^metal/m,
  ],
  [
    'a pad inside the hips',
    prop('pad', () => [box(point(0, 0.95, 0), [0.5, 0.2, 0.5], 'pad')]),
    /^pad/m,
  ],
  ['one leg through the other', legs({ spread: -9 }), /^overlap/m],
  ['an overbent knee', left(legs({ knee: 172 })), /^knee/m],
  ['an overbent elbow', arms({ elbow: 165 }), /^elbow/m],
  ['a wrung forearm', arms({ turn: 140 }), /^twist/m],
  ['an overbent wrist', arms({ wrist: -70 }), /^wrist/m],
  ['a bar ahead of the feet', [backSquat, pin('hands', { forward: 0.32 })], /^balance/m],
  ['a half squat', [backSquat, adjustLegs({ knee: [7, 60] })], /^form: the height of knees/m],
  ['a movement with no form rule', [curl, form()], /^form: no rule/m],
  ['a loop that does not move', adjustArms({ raise: 40 }), /^still/m],
];

test('a sound squat passes every check', () => {
  assert.deepEqual(checkExercise(sceneOf(backSquat, { equipment: 'barbell' }), []), []);
});

for (const [fault, recipe, problem] of FAULTS) {
  test(`${fault} is caught`, () => {
    assert.match(checkExercise(sceneOf(recipe), []).join('\n'), problem);
  });
}

test("the catalogue's equipment must be in the picture", () => {
  assert.match(
    checkExercise(sceneOf([curl, dumbbells], { equipment: 'cable' }), [])[0],
    /^equipment/,
  );
});

test('a hidden primary muscle is caught', () => {
  assert.match(
    pictureProblems(sceneOf([curl, camera(0)], { primaryMuscles: ['lower_back'] }))[0],
    /^red/,
  );
});

test('a cropped figure is caught', () => {
  const scene = sceneOf(curl);
  const zoomed = fitCamera(scene);
  zoomed.window.width *= 0.7;
  assert.match(pictureProblems(scene, zoomed)[0], /^edge/);
});

test('a changed camera does not make a new loop', () => {
  assert.equal(duplicateProblems(sceneOf([curl, camera(90)]), [sceneOf(curl)]).length, 1);
});

test('a changed grip makes a new loop', () => {
  assert.deepEqual(duplicateProblems(sceneOf([curl, neutralGrip]), [sceneOf(curl)]), []);
});
