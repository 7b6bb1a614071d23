import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { soleOf } from '../../body/leg';
import { onJoint } from '../../body/trunk';
import { band, bandShapes } from '../../gear/bands';
import { smithMachine } from '../../gear/bars';
import { benchUnder } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { load } from '../../gear/gear';
import { safetyBar } from '../../gear/safety-bar';
import { point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { backBarbell, chestDumbbell, zercherBarbell } from '../../vocabulary/carried-loads';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { barOnBack, handsAtChest, handsBehindHead } from '../../vocabulary/holds';
import { adjustArms, camera, feet, hands, lean, neck, pin } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import { stance, stationOf } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { fromBehindTheSide } from './shared-setups';

const goodMorning: Recipe = [hinge(80, 26), pin('hips', { forward: [0.06, -0.2, -0.31] })];
const unloadedGoodMorning: Recipe = [hinge(), fromBehindTheSide];

const bandOverUpperBack = load('band over the upper back', ({ body }) =>
  SIDES.map((side) => {
    const overShoulder = [point(0, 0.1, -0.08), point(OUTWARD[side] * 0.1, 0.11, 0)].map((offset) =>
      onJoint(body.trunk.chest, offset),
    );
    return bandShapes(...overShoulder, gripOf(body.arms[side]), soleOf(body.legs[side]));
  }),
);

const seatedGoodMorning: Recipe = [
  seated,
  feet({ out: 0.38, forward: 0.44, toeOut: 28 }),
  lean({ pitch: [2, 56] }),
  neck({ bend: [0, -14] }),
  stationOf('bench', benchUnder('seat', 'along', point(0, 0, -0.25))),
  form(bendsTo('lean', 50), keeps('spine', 0, 15)),
];

const pullThrough: Recipe = [
  hinge(74, 38),
  stance(0.56, 18),
  hands({ out: 0.04, forward: [0.14, -0.14, -0.4], reachUp: -1, palm: 'in', protract: 12 }),
  camera(105),
];

export const movements: Movements = {
  'barbell-good-morning': [goodMorning, lean({ pitch: [3, 78] }), backBarbell],
  'safety-bar-good-morning': [goodMorning, safetyBar],
  'smith-machine-good-morning': [
    hinge(76, 24),
    lean({ pitch: [6, 76] }),
    barOnBack,
    pin('hands', { forward: 0.1 }),
    smithMachine,
  ],
  'dumbbell-good-morning': [unloadedGoodMorning, chestDumbbell, camera(104)],
  'band-good-morning': [
    unloadedGoodMorning,
    handsAtChest,
    adjustArms({ out: 0.13, forward: 0.2 }),
    bandOverUpperBack,
  ],
  'bodyweight-good-morning': [unloadedGoodMorning, handsBehindHead],
  'zercher-good-morning': [
    goodMorning,
    pin('hips', { forward: [-0.02, -0.26] }),
    zercherBarbell,
    adjustArms({ raise: [30, 72] }),
  ],
  'seated-barbell-good-morning': [seatedGoodMorning, backBarbell],
  'cable-pull-through': [
    pullThrough,
    cable('behind', 'low', 'rope', point(0, 0, -0.25)),
    camera(98),
  ],
  'band-pull-through': [pullThrough, band('behind', 'low', 'clasped')],
};
