import { barbellShapes, PLATE_RADIUS_M } from '../../gear/bars';
import { prop } from '../../gear/gear';
import { FORWARD, point } from '../../space';
import { highPlank, palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, moves, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import {
  adjustArms,
  arms,
  camera,
  feet,
  lean,
  legs,
  neck,
  pin,
  spine,
  travel,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, oneWay, phases } from '../../vocabulary/timing';
import { leapForward } from './bound';
import { leapOnto, plyoBox, standingOn } from './box-jump';
import { armsSwungUp, crouched, loaded, onTiptoe, tucked, upright } from './jump-phases';

const HANDS_AHEAD_M = 0.55;
const BOX_AHEAD = point(0, 0.5, 1.28);
/** From the bar to the body's midline, on either side. */
const BAR_ASIDE_M = 0.6;

const plantedHands = palmsDown({ from: 'room', out: 0.24, forward: HANDS_AHEAD_M });
const handsDown: Recipe = [
  feet({ out: 0.16, toeOut: 12, heel: 53 }),
  pin('hips', { up: 0.54, forward: -0.06 }),
  lean({ pitch: 72 }),
  spine({ bend: 22 }),
  neck({ bend: -25 }),
  plantedHands,
];
const plank: Recipe = [highPlank, gripWidth(0.48), pin('hands', { forward: HANDS_AHEAD_M })];
const chestDown: Recipe = [
  lean({ pitch: 88 }),
  neck({ bend: -18 }),
  legs({ ankle: -4, toes: 80 }),
  pin('hips', { up: 0.17, forward: 0.12 }),
  plantedHands,
  adjustArms({ elbowToward: { out: 0.6, up: -0.6, forward: -1 }, protract: -10 }),
];
const feetInTheAir: Recipe = [
  lean({ pitch: 100 }),
  neck({ bend: -25 }),
  legs({ plumb: true, hip: -12, knee: 75, ankle: 10 }),
  pin('hips', { up: 0.7, forward: 0.02 }),
  plantedHands,
];
const halfSquat: Recipe = [crouched(80), arms({ plumb: true, raise: 25, hand: 'relaxed' })];
const downAndUp = [
  halfSquat,
  handsDown,
  feetInTheAir,
  plank,
  chestDown,
  plank,
  feetInTheAir,
  handsDown,
];

const burpeeForm = form(bendsTo('lean', 85), bendsTo('elbow', 100), straightensTo('hip'));

const barOnFloor = prop('barbell on the floor', () =>
  barbellShapes(point(-BAR_ASIDE_M, PLATE_RADIUS_M, 0), FORWARD),
);

export const movements: Movements = {
  burpee: [
    phases(...downAndUp, halfSquat, [onTiptoe, armsSwungUp, travel({ up: 0.18 })]),
    cycle(2.8),
    burpeeForm,
    camera(62),
  ],
  'squat-thrust': [
    phases(upright, halfSquat, handsDown, feetInTheAir, plank),
    form(bendsTo('lean', 65), moves('ankles', 0.7)),
    camera(62),
  ],
  'burpee-box-jump': [
    phases(...downAndUp, loaded, ...leapOnto(BOX_AHEAD), standingOn(BOX_AHEAD)),
    plyoBox(BOX_AHEAD),
    oneWay,
    burpeeForm,
    camera(72),
  ],
  'burpee-broad-jump': [
    phases(...downAndUp, loaded, ...leapForward(1.4)),
    oneWay,
    burpeeForm,
    camera(62),
  ],
  'burpee-over-the-bar': [
    phases(
      ...downAndUp,
      halfSquat,
      [tucked, travel({ up: 0.55, left: -BAR_ASIDE_M })],
      [halfSquat, travel({ left: -2 * BAR_ASIDE_M })],
    ),
    barOnFloor,
    oneWay,
    burpeeForm,
    camera(28, 16),
  ],
};
