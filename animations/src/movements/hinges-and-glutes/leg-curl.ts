import { landmark } from '../../body/landmarks';
import { band } from '../../gear/bands';
import { chestPad, flatBenchShapes } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { prop } from '../../gear/gear';
import { fixedHandles } from '../../gear/handholds';
import { dumbbellBetween } from '../../gear/loose-loads';
import { leverPad } from '../../gear/machines';
import { limbPad, roller } from '../../gear/supports';
import { FORWARD, point } from '../../space';
import { chestOnBench, inMachineSeat, onBenchEnd } from '../../vocabulary/bench-positions';
import { prone } from '../../vocabulary/floor-positions';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { holdingPole } from '../../vocabulary/free-hand';
import { handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, arms, camera, hands, lean, legs, pin } from '../../vocabulary/joints';
import { stationOf } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { atStart } from '../../vocabulary/timing';
import { holdingAnkleCableTower, holdingRail, onRightLeg } from './shared-setups';

const curlForm = form(bendsTo('knee', 100), straightensTo('knee'), staysStill('leftKnee'));

const proneCurl = (hipHeightM: number): Recipe => [
  chestOnBench(0),
  pin('hips', { up: hipHeightM }),
  stationOf('leg curl bench', chestPad(-0.36, 0.5)),
  legs({ hip: 3, knee: [5, 112] }),
  curlForm,
];

const lyingLegCurl: Recipe = [
  proneCurl(0.75),
  hands({ out: 0.25, up: -0.3, forward: 0.3, thumb: 'up' }),
  fixedHandles,
  leverPad('shin', 'back'),
];

const dumbbellLegCurl: Recipe = [
  proneCurl(0.6),
  adjustLegs({ spread: -2, knee: [10, 100], ankle: 30 }),
  hands({ out: 0.17, up: -0.2, forward: 0.04, palm: 'in', elbowToward: { out: 1, up: -0.6 } }),
  dumbbellBetween('toes'),
];

const floorCurl: Recipe = [
  prone,
  adjustLegs({ knee: [10, 112], ankle: [45, 10] }),
  arms({ raise: 135, plane: 78, elbow: 105, rotate: 80, hand: 'flat', palm: 'forward' }),
  curlForm,
  camera(128, 28),
];

const seatedCurl: Recipe = [
  legs({ plumb: true, hip: 92, knee: [6, 108] }),
  curlForm,
  camera(76, -8),
];
const seatedLegCurl: Recipe = [
  inMachineSeat,
  seatedCurl,
  roller('thigh', 'front'),
  leverPad('shin', 'back'),
];
const leftLegOnly: Recipe = [oneLeg, right(atStart)];

const standingCurl: Recipe = [
  onRightLeg,
  lean({ pitch: 14 }),
  left(legs({ plumb: true, hip: -4, knee: [12, 115], ankle: [-14, 0] })),
  curlForm,
  camera(118),
];

const kneelingLegCurl: Recipe = [
  standingCurl,
  lean({ pitch: 62 }),
  pin('hips', { up: 1.05 }),
  left(adjustLegs({ hip: -12, knee: [8, 110] })),
  right(legs({ plumb: true, hip: 42, knee: 128, ankle: 30 })),
  arms({ plumb: true, raise: 10, elbow: 82 }),
  limbPad('forearm', 'back', 0.4),
  fixedHandles,
  prop('knee pad', ({ start }) =>
    flatBenchShapes(
      landmark(start, 'rightKnee').add(point(-0.03, -0.05, -0.08)),
      0.36,
      FORWARD,
      0.2,
    ),
  ),
  leverPad('shin', 'back'),
];

export const movements: Movements = {
  'lying-leg-curl': lyingLegCurl,
  'dumbbell-leg-curl': dumbbellLegCurl,
  'lying-band-leg-curl': [floorCurl, band('behind', 'low', 'ankle')],
  'lying-cable-leg-curl': [floorCurl, cable('behind', 'low', 'ankle'), camera(58, 30)],
  'seated-leg-curl': seatedLegCurl,
  'seated-band-leg-curl': [onBenchEnd, seatedCurl, band('front', 0.3, 'ankle')],
  'seated-single-leg-curl': [seatedLegCurl, leftLegOnly],
  'standing-leg-curl': [
    standingCurl,
    holdingRail(0.5),
    roller('thigh', 'front'),
    leverPad('shin', 'back'),
  ],
  'lying-single-leg-curl': [lyingLegCurl, leftLegOnly],
  'kneeling-leg-curl': kneelingLegCurl,
  'standing-cable-leg-curl': [standingCurl, holdingAnkleCableTower],
  'standing-band-leg-curl': [
    standingCurl,
    handsOnHips,
    holdingPole(0.5),
    band('front', 'low', 'ankle'),
  ],
};
