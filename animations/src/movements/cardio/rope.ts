import { MathUtils } from 'three';
import { SIDES } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { valueAt } from '../../body/keyframes';
import { load } from '../../gear/gear';
import { disc, tube } from '../../gear/shapes';
import { about, between, LEFT, moved, point, turned, UP } from '../../space';
import { bendsTo, form, getsAbove, keeps, moves, staysStill } from '../../vocabulary/form';
import { arms, camera, feet, hands, lean, neck, travel } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { cycle, strides, wave } from '../../vocabulary/timing';
import { quarterSquat } from './agility';

const ROPE_PIECES = 36;
const ROPE_SHARES = Array.from({ length: ROPE_PIECES + 1 }, (_, piece) => piece / ROPE_PIECES);
/** From the hands to the middle of a skipping rope. */
const ROPE_REACH_M = 1.06;
const BATTLE_ROPE_RADIUS_M = 0.02;
const BATTLE_ROPE_ANCHOR = point(0, 0.06, 2.3);

/** It starts overhead and goes round `turns` times a jump. */
function skippingRope(turns: number): Step {
  return load('skipping rope', ({ body, progress }) => {
    const heldArms = SIDES.map((side) => body.arms[side]);
    const [leftEnd, rightEnd] = heldArms.map((arm) => moved(gripOf(arm), thumbOf(arm), 0.1));
    const outward = turned(UP, about(LEFT, 360 * turns * progress));
    const arc = ROPE_SHARES.map((share) => {
      const across = between(leftEnd, rightEnd, (1 - Math.cos(Math.PI * share)) / 2);
      const spot = moved(across, outward, ROPE_REACH_M * Math.sin(Math.PI * share));
      return spot.setY(Math.max(0.01, spot.y));
    });
    return [
      tube(arc, 0.007, 'band'),
      heldArms.map((arm) => disc(gripOf(arm), thumbOf(arm), 0.015, 0.2)),
    ];
  });
}

/** `heights` are the keyframes of one jump. */
function skipping(heights: number[]): Recipe {
  return [
    feet({ out: 0.09, knee: [32, 12, 8, 10, 8, 12], heel: [10, 28, 28, 24, 28, 28] }),
    travel({ up: heights }),
    hands({
      from: 'hips',
      out: 0.4,
      up: 0,
      forward: 0.18,
      thumb: { out: 1, forward: 0.3, up: 0.3 },
      elbowToward: 'back',
    }),
    cycle(0.8),
    form(keeps('knee', 0, 40), moves('ankles', 0.1)),
    camera(122),
  ];
}

/** Each spot on a rope repeats what its hand did earlier, so `waveCount` waves run to the anchor. */
function battleRopes(waveCount: number): Step {
  return load('battle ropes', ({ body, bodies, progress }) => {
    const ropes = SIDES.map((side) => {
      const handHeights = bodies.map((posed) => gripOf(posed.arms[side]).y);
      const path = ROPE_SHARES.map((share) => {
        const earlier = MathUtils.euclideanModulo(progress - share * waveCount, 1);
        const sag = Math.min(...handHeights) * (1 - (1 - share) ** 2);
        const height = (valueAt(handHeights, earlier, true) - sag) * (1 - share ** 2);
        return between(gripOf(body.arms[side]), BATTLE_ROPE_ANCHOR, share).setY(
          Math.max(BATTLE_ROPE_RADIUS_M, height),
        );
      });
      return tube(path, BATTLE_ROPE_RADIUS_M, 'cord');
    });
    return [...ropes, disc(BATTLE_ROPE_ANCHOR, UP, 0.07, 0.12, 'frame')];
  });
}

const makingWaves: Recipe = [
  quarterSquat,
  arms({ plumb: true, raise: wave(28, 22), elbow: wave(52, 16), out: 0.22 }),
  battleRopes(2),
  form(moves('leftHand', 0.35), staysStill('hips')),
  camera(48),
];

const slammingRopes: Recipe = [
  feet({ out: 0.22, toeOut: 16, knee: [8, 40, 92, 70, 25], heel: [16, 0, 0, 0, 0] }),
  lean({ pitch: [-2, 18, 46, 36, 12] }),
  neck({ bend: [0, -6, -22, -16, -4] }),
  arms({ plumb: true, raise: [155, 95, 25, 35, 95], elbow: [25, 20, 12, 35, 50], out: 0.18 }),
  battleRopes(1),
  cycle(1.4),
  form(getsAbove('hands', 'head', 0.2), bendsTo('knee', 80)),
  camera(55),
];

export const movements: Movements = {
  'jump-rope': [skipping([0, 0, 0.06, 0.09, 0.06, 0]), skippingRope(1)],
  'double-under': [skipping([0, 0.08, 0.2, 0.24, 0.2, 0.08]), skippingRope(2), cycle(1)],
  'battle-rope-waves': [makingWaves, strides(0.8)],
  'battle-rope-double-waves': [makingWaves, cycle(0.8)],
  'battle-rope-slams': slammingRopes,
};
