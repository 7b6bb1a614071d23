import { fixedHandles } from '../../gear/handholds';
import { about, LEFT, point, turned } from '../../space';
import { onBench } from '../../vocabulary/bench-positions';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { adjustLegs, camera, feet } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneLeg, right } from '../../vocabulary/sides';
import { angledSled, levelSled, verticalSled } from './leg-press-machines';

const HIP_HEIGHT_M = 0.55;
/** From the hips to the platform, with the legs almost straight and then bent. */
const PRESS_RANGE_M = [0.935, 0.61];

/** Presses along a line `slopeDegrees` up from level, with the heels `heelRise` metres above it. */
function pressAlong(slopeDegrees: number, heelRise: number): Recipe {
  const heels = PRESS_RANGE_M.map((distance) =>
    turned(
      point(0, heelRise, Math.sqrt(distance ** 2 - heelRise ** 2)),
      about(LEFT, -slopeDegrees),
    ),
  );
  return [
    feet({
      out: 0.17,
      up: heels.map(({ y }) => HIP_HEIGHT_M + y),
      forward: heels.map(({ z }) => z),
      tilt: 90 + slopeDegrees,
      toeOut: 12,
    }),
    handsBesideSeat,
    fixedHandles,
    form(bendsTo('knee', 90), straightensTo('knee', 30), staysStill('hips')),
  ];
}

/** `footRise` is how far above the middle of the platform the feet are. */
const legPress = (footRise = 0): Recipe => [
  onBench(32),
  pressAlong(45, 0.09 + footRise / 2),
  angledSled(footRise),
  camera(112, 8),
];
const seatedLegPress: Recipe = [
  onBench(60),
  pressAlong(0, 0.1),
  adjustLegs({ forward: [0.98, 0.62] }),
  levelSled,
  camera(98, 20),
];

/** From over the shoulder, where the feet can be seen on the platform. */
const showingFeet = camera(136, 12);
const rightFootDown: Recipe = [right(feet({ out: 0.22, forward: 0.32 })), oneLeg];

export const movements: Movements = {
  'machine-leg-press': legPress(),
  'seated-leg-press': seatedLegPress,
  'wide-stance-leg-press': [legPress(), stance(0.58, 28), showingFeet],
  'narrow-stance-leg-press': [legPress(), stance(0.15, 4), showingFeet],
  'high-foot-leg-press': [legPress(0.14), showingFeet],
  'low-foot-leg-press': [legPress(-0.12), showingFeet],
  'vertical-leg-press': [onBench(0), pressAlong(90, 0.03), verticalSled, camera(112, 8)],
  'single-leg-press': [legPress(), rightFootDown],
  'seated-single-leg-press': [seatedLegPress, rightFootDown],
};
