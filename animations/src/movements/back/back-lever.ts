import type { Value } from '../../body/pose';
import { rings } from '../../gear/bands';
import { PULL_UP_BAR_M } from '../../gear/hanging-bars';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { arms, camera, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { hold, lasting } from '../../vocabulary/timing';
import { legsLong, legsStraddled, legsTucked, LEVEL_ON_STRAIGHT_ARMS } from './front-lever';

/** Straight arms at `raise` degrees from the trunk, which hangs from them. */
const fromRings = (raise: Value): Recipe => [
  pin('leftHand', { up: PULL_UP_BAR_M }),
  arms({ raise, out: 0.32, elbow: 4, turn: 88 }),
  rings,
];

/** Lowering from nearly upside down to level. The arms end `behind` degrees behind the trunk. */
const backLever = (behind: number, endPitch = 88): Recipe => [
  fromRings([-behind / 2, -behind]),
  lean({ pitch: [endPitch + 50, endPitch] }),
  neck({ bend: -14 }),
  hold,
  LEVEL_ON_STRAIGHT_ARMS,
  camera(112, 18),
];

const skinTheCat: Recipe = [
  fromRings([176, 110, 35, -35, -82]),
  lean({ pitch: [0, -60, -150, -235, -298] }),
  spine({ bend: [0, 20, 24, 20, 8] }),
  legs({ hip: [4, 105, 118, 110, 55], knee: [4, 90, 110, 80, 10], ankle: 40, spread: -2 }),
  lasting(3.4),
  form(keeps('elbow', 0, 15), bendsTo('lean', 155)),
  camera(115, 6),
];

export const movements: Movements = {
  'back-lever': [backLever(54), legsLong],
  'tuck-back-lever': [backLever(62, 76), legsTucked],
  'straddle-back-lever': [backLever(57), legsStraddled, camera(125, 24)],
  'skin-the-cat': skinTheCat,
  'inverted-hang': [
    fromRings([14, 0]),
    lean({ pitch: [-166, -181] }),
    legs({ hip: [100, 0], knee: [120, 0], ankle: 45, spread: -2 }),
    hold,
    form(keeps('elbow', 0, 15), bendsTo('lean', 170)),
    camera(35, 6),
  ],
};
