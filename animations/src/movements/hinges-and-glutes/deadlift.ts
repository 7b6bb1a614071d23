import { landmark } from '../../body/landmarks';
import { bandUnderFeet } from '../../gear/bands';
import { barBands, barChains } from '../../gear/bar-rigging';
import { barbell, barbellShapes, smithMachine } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { load } from '../../gear/gear';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { landmine } from '../../gear/landmine';
import { leverHandles } from '../../gear/machines';
import { trapBar } from '../../gear/specialty-bars';
import { onPlatform } from '../../gear/underfoot';
import { FORWARD } from '../../space';
import { hangingKettlebell } from '../../vocabulary/carried-loads';
import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { armsHanging, armsHangingInFront, gripWidth } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { fromBehindTheSide, handsBesideLegs, handsBetweenLegs } from './shared-setups';

/** From the floor to lockout. */
const deadlift: Recipe = [
  feet({ out: 0.13, toeOut: 8, knee: [70, 34, 6] }),
  lean({ pitch: [66, 50, 0] }),
  neck({ bend: [-22, 0] }),
  armsHangingInFront(),
  adjustArms({ over: 0.1, protract: [10, -4] }),
  pin('hips', { forward: [-0.28, -0.2, 0.01] }),
  form(getsAbove('knees', 'hands', 0.1), straightensTo('hip', 10), keeps('spine', 0, 15)),
];

/** A deadlift that starts with this lean and knee bend, which together set the height of the hands. */
export function deadliftFrom(pitchDegrees: number, knee: number): Recipe {
  return [
    deadlift,
    lean({ pitch: [pitchDegrees, pitchDegrees * 0.75, 0] }),
    adjustLegs({ knee: [knee, knee / 2, 6] }),
  ];
}

/** With the load beside the legs, where the knees are free to come forward. */
export function sideLoadedDeadlift(pitchDegrees = 58, knee = 76): Recipe {
  return [deadliftFrom(pitchDegrees, knee), handsBesideLegs, fromBehindTheSide];
}

/** The bar runs fore and aft between the legs, and the shoulders turn to line up with it. */
const jeffersonDeadlift: Recipe = [
  deadliftFrom(22, 120),
  stance(0.66, 35),
  lean({ yaw: -15 }),
  spine({ twist: -45, side: [-11, -2] }),
  neck({ bend: [-10, 0], twist: 30 }),
  pin('hips', { forward: [-0.12, -0.08, 0] }),
  hands({ from: 'room', up: [0.215, 0.47, 0.64, 0.74, 0.76], flare: 40 }),
  left(adjustArms({ forward: 0.3, thumb: 'back' })),
  right(adjustArms({ forward: -0.28, thumb: 'forward' })),
  load('barbell straddled', ({ body }) => barbellShapes(landmark(body, 'hands'), FORWARD)),
  form(getsAbove('knees', 'hands', 0.1), straightensTo('knee'), keeps('lean', 0, 35)),
  camera(305),
];

export const movements: Movements = {
  'barbell-deadlift': [deadlift, barbell],
  'trap-bar-deadlift': [
    deadlift,
    lean({ pitch: [48, 32, 0] }),
    adjustLegs({ knee: [82, 6] }),
    armsHanging,
    trapBar(),
  ],
  'low-handle-trap-bar-deadlift': [deadliftFrom(52, 94), armsHanging, trapBar(0)],
  'dumbbell-deadlift': [sideLoadedDeadlift(), dumbbells],
  'kettlebell-deadlift': [
    deadliftFrom(66, 70),
    stance(0.44, 18),
    handsBetweenLegs([0.15, 0.16, 0.2]),
    hangingKettlebell,
    camera(100),
  ],
  'double-kettlebell-deadlift': [sideLoadedDeadlift(58, 79), kettlebells],
  'smith-machine-deadlift': [
    deadlift,
    pin('hips', { forward: [-0.28, -0.2, -0.05] }),
    smithMachine,
  ],
  'cable-deadlift': [sideLoadedDeadlift(54, 70), cable('sides', 'low'), camera(148)],
  'band-deadlift': [sideLoadedDeadlift(56, 70), bandUnderFeet],
  'machine-deadlift': [
    sideLoadedDeadlift(52, 76),
    leverHandles('behind', 'plates'),
    camera(125, 18),
  ],
  'landmine-deadlift': [
    deadliftFrom(62, 74),
    stance(0.44, 18),
    handsBetweenLegs([0.12, 0.16, 0.24]),
    landmine(),
  ],
  'deficit-deadlift': [deadliftFrom(69, 79), onPlatform(0.07), barbell],
  'snatch-grip-deadlift': [deadliftFrom(64, 85), gripWidth(1), barbell],
  'barbell-deadlift-with-chains': [deadlift, barbell, barChains],
  'band-resisted-barbell-deadlift': [deadlift, barbell, barBands],
  'jefferson-deadlift': jeffersonDeadlift,
};
