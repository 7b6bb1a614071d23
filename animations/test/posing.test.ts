import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { valueAt } from '../src/body/keyframes';
import { landmark } from '../src/body/landmarks';
import { LEG, reachLimb } from '../src/body/limb';
import { lowest } from '../src/figure/regions';
import { barbell, smithMachine } from '../src/gear/bars';
import { LEFT, point } from '../src/space';
import { curl } from '../src/vocabulary/arm-actions';
import { onBench } from '../src/vocabulary/bench-positions';
import { highPlank } from '../src/vocabulary/floor-positions';
import { restOn, tip } from '../src/vocabulary/joints';
import { walk } from '../src/vocabulary/leg-actions';
import { lyingPress } from '../src/vocabulary/presses';
import { alternating } from '../src/vocabulary/sides';
import { bodiesOf } from './sample-scene';

const SEEDED = { seed: 6 };
const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });

function assertNear(actual: number, expected: number) {
  assert.ok(Math.abs(actual - expected) < 0.005, `${actual} is not near ${expected}`);
}

test('a value never overshoots its keyframes', () => {
  const keyframeLists = fc.array(fc.integer({ min: -180, max: 180 }), { minLength: 1 });
  fc.assert(
    fc.property(keyframeLists, within(0, 1), fc.boolean(), (keyframes, progress, isCycle) => {
      const value = valueAt(keyframes, progress, isCycle);
      return value > Math.min(...keyframes) - 1e-9 && value < Math.max(...keyframes) + 1e-9;
    }),
    SEEDED,
  );
});

test('a limb reaches any point within its length', () => {
  fc.assert(
    fc.property(within(0.1, 0.88), within(0, Math.PI), within(0, 6), (distance, down, round) => {
      const target = point(0, 0, 0).setFromSphericalCoords(distance, down, round);
      return reachLimb(LEG, point(0, 0, 0), target, LEFT).end.distanceTo(target) < 1e-4;
    }),
    SEEDED,
  );
});

test('a body tips until both of its contacts touch', () => {
  const [body] = bodiesOf([highPlank, restOn('feet', ['hands', 0.45])]);
  assertNear(lowest(body, 'feet'), 0);
  assertNear(lowest(body, 'hands'), 0.45);
});

test('a staying hand does not slide', () => {
  const spots = bodiesOf([highPlank, tip([0, 14])]).map((body) => landmark(body, 'leftHand'));
  for (const spot of spots) assertNear(spot.distanceTo(spots[0]), 0);
});

test('hands keep their width on a bar', () => {
  for (const body of bodiesOf([curl, barbell])) assertNear(landmark(body, 'leftHand').x, 0.25);
});

test("a Smith machine's bar moves straight up and down", () => {
  const bodies = bodiesOf([onBench(), lyingPress, smithMachine]);
  for (const body of bodies) assertNear(landmark(body, 'hands').z, landmark(bodies[0], 'hands').z);
});

test('alternating arms rise to the same height', () => {
  const bodies = bodiesOf([curl, alternating]);
  const peak = (hand: 'leftHand' | 'rightHand') =>
    Math.max(...bodies.map((body) => landmark(body, hand).y));
  assertNear(peak('rightHand'), peak('leftHand'));
});

test('in a stride the right leg is half a cycle behind the left', () => {
  const bodies = bodiesOf(walk);
  assertNear(
    landmark(bodies[bodies.length / 2], 'rightAnkle').z,
    landmark(bodies[0], 'leftAnkle').z,
  );
});
