import { SIDES } from '../../body/body';
import { ballOfFoot } from '../../body/leg';
import type { Value } from '../../body/pose';
import type { Region } from '../../figure/regions';
import { footStraps } from '../../gear/bands';
import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { prop } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { ballUnder } from '../../gear/supports';
import { UP } from '../../space';
import { forearmPlank, highPlank } from '../../vocabulary/floor-positions';
import { form, keeps } from '../../vocabulary/form';
import { adjustArms, adjustLegs, camera, neck, restOn, spine } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

const SLIDER_THICKNESS_M = 0.028;

/** The abs of a body that faces down can only be seen from below. */
export const fromFloorLevel = camera(52, -9);

/** The pelvis is tucked. */
const braced: Recipe = [spine({ bend: 7 }), neck({ bend: -12 }), fromFloorLevel];

export const straightBody = form(keeps('hip', 0, 12), keeps('knee', 0, 10), keeps('spine', 0, 12));

export const onHands: Recipe = [highPlank, braced];
export const onForearms: Recipe = [forearmPlank, braced];

export function feetInCradles(support: Region, heightM: Value = 0.25): Recipe {
  return [adjustLegs({ ankle: 35, toes: 0 }), restOn(support, ['feet', heightM]), footStraps];
}

/** One region is up on a bench that stands across the body, and the other on the floor. */
export function raisedOnBench(raised: Region, grounded: Region): Recipe {
  return [restOn(grounded, [raised, BENCH_TOP_M]), benchUnder(raised, 'across')];
}

export const forearmsOnBall: Recipe = [
  onForearms,
  adjustArms({ raise: 14, plane: -30, elbow: 78, rotate: -14 }),
  adjustLegs({ toes: 52 }),
  restOn('feet', ['forearms', 0.55]),
  ballUnder('forearms', 'rolling'),
  camera(66, 0),
];

export const toeSliders = prop('sliders', ({ body }) =>
  SIDES.map((side) =>
    disc(ballOfFoot(body.legs[side]).setY(0), UP, 0.11, SLIDER_THICKNESS_M, 'band'),
  ),
);
