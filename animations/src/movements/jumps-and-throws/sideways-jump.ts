import { prop } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { point } from '../../space';
import { bendsTo, form, keeps, moves } from '../../vocabulary/form';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  lean,
  legs,
  neck,
  pin,
  travel,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, limbsSwapped, right } from '../../vocabulary/sides';
import { cycle, phases, wave } from '../../vocabulary/timing';
import { crouched } from './jump-phases';

const SKATER_REACH_M = 0.6;

const onLeftSkate = (pose: Recipe, metres: number): Recipe => [pose, travel({ left: metres })];

const skaterLanding: Recipe = [
  left(
    feet({ out: 0.04, knee: 72 }),
    arms({ plumb: true, raise: 60, plane: 140, elbow: 20, hand: 'relaxed' }),
  ),
  right(
    legs({ plumb: true, hip: -22, spread: -24, rotate: 20, knee: 55, ankle: 25 }),
    arms({ plumb: true, raise: 45, plane: -35, elbow: 35, hand: 'relaxed' }),
  ),
  lean({ pitch: 48 }),
  neck({ bend: -28 }),
];

const skaterPush: Recipe = [
  crouched(30),
  left(adjustLegs({ out: 0.4, heel: 20 })),
  right(legs({ plumb: true, hip: 25, spread: 14, knee: 65, ankle: 15 })),
  lean({ pitch: 32 }),
  arms({ plumb: true, raise: 25, plane: 60, elbow: 35, hand: 'relaxed' }),
];

const skaterFlight: Recipe = [
  skaterPush,
  legs({ plumb: true, hip: 16, spread: 20, knee: 38, ankle: 25 }),
  travel({ up: 0.18 }),
];

const onRightSkate = (pose: Recipe, metres: number): Recipe => [
  pose,
  limbsSwapped,
  travel({ left: -metres }),
];

const skaterJump: Recipe = [
  phases(
    onLeftSkate(skaterLanding, SKATER_REACH_M),
    onLeftSkate(skaterPush, 0.24),
    skaterFlight,
    onRightSkate(skaterPush, 0.24),
    onRightSkate(skaterLanding, SKATER_REACH_M),
    onRightSkate(skaterPush, 0.24),
    skaterFlight,
    onLeftSkate(skaterPush, 0.24),
  ),
  cycle(1.8),
  form(moves('hips', 1), bendsTo('knee', 60)),
];

const lateralHop: Recipe = [
  feet({ out: 0.08, knee: [34, 12, 34, 12], heel: [12, 30, 12, 30] }),
  pin('weight', { left: wave(0, 0.06, 0.5), forward: 0.1 }),
  travel({
    left: [0.22, 0.19, 0, -0.19, -0.22, -0.19, 0, 0.19],
    up: [0, 0.02, 0.11, 0.02, 0, 0.02, 0.11, 0.02],
  }),
  arms({ elbow: 85, out: 0.28 }),
  lean({ pitch: 8 }),
  cycle(1),
  form(moves('ankles', 0.4), keeps('knee', 0, 45)),
];

const floorLine = prop('line', () => [box(point(0, 0, 0.1), [0.04, 0.004, 0.9], 'band')]);

export const movements: Movements = {
  'skater-jump': [skaterJump, camera(16)],
  'lateral-hop': [lateralHop, floorLine, camera(158, 14)],
};
