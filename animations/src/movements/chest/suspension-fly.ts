import type { Value } from '../../body/pose';
import { rings, straps } from '../../gear/bands';
import { without } from '../../gear/gear';
import { chestFly } from '../../vocabulary/arm-actions';
import { highPlank, palmsDown } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { adjustArms, adjustLegs, camera, restOn, tip } from '../../vocabulary/joints';
import { kneePushUp } from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { handSliders } from './push-up-props';

const BODY_FLY = form(keeps('elbow', 5, 50), moves('chest', 0.25), keeps('hip', 0, 15));

/** The body sinks as the arms open, because the hands stay `heightM` up. */
const leaningFly = (heightM: number, toes: Value): Recipe => [
  highPlank,
  chestFly,
  adjustArms({ raise: 78, plane: [6, 92], rotate: [-84, 2], elbow: [18, 36] }),
  adjustLegs({ toes }),
  restOn('feet', ['hands', [heightM, heightM + 0.04]]),
  BODY_FLY,
  camera(30),
];

export const movements: Movements = {
  'suspension-chest-fly': [leaningFly(0.65, [38, 54]), straps(-0.4), camera(40)],
  'ring-fly': [leaningFly(0.14, [58, 70]), rings],
  'slider-chest-fly': [
    kneePushUp,
    palmsDown({ out: [0.2, 0.7], forward: 0.04, reachUp: [-0.98, -0.85], flare: 70, stay: false }),
    restOn('knees', ['hands', 0.012]),
    tip(0),
    without('station'),
    handSliders,
    BODY_FLY,
    camera(28, 12),
  ],
};
