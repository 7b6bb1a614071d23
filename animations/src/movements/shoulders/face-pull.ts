import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import { halfKneeling, kneesUp, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { adjustArms, camera, hands } from '../../vocabulary/joints';
import { bentOver, stance } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { atEnd, atStart, frozenAt, lasting, phases } from '../../vocabulary/timing';
import { atRowStation, leaningOnStraps } from './postures';

const TO_THE_EARS = form(straightensTo('elbow'), bendsTo('elbow', 95), bendsTo('shoulder', 80));

/** The elbows travel back at shoulder height while the forearms turn up. */
const facePull: Recipe = [
  hands({
    from: 'chest',
    out: [0.08, 0.2, 0.31],
    up: [0.14, 0.18, 0.27],
    forward: [0.72, 0.42, 0.12],
    elbowToward: { out: 1, up: [-0.3, -0.1, -0.3] },
    protract: [12, -14],
    turn: 10,
  }),
  TO_THE_EARS,
  camera(138),
];

/** Each hand has its own handle or weight, and starts square to the chest. */
const fromShoulderWidth = adjustArms({ out: [0.2, 0.3, 0.38], up: [0, 0.1, 0.27] });

const ropeAt = (heightM: number): Step => cable('front', heightM, 'rope', point(0, 0, 0.25));

const pullAndPress = phases(atStart, frozenAt(0.5), atEnd, [
  atEnd,
  adjustArms({ out: 0.28, up: 0.76, protract: 0 }),
]);

export const movements: Movements = {
  'cable-face-pull': [stance(0.36), facePull, ropeAt(1.75)],
  'seated-cable-face-pull': [atRowStation, facePull, ropeAt(1.35)],
  'half-kneeling-face-pull': [
    halfKneeling,
    facePull,
    adjustArms({ up: [0.34, 0.28, 0.27] }),
    ropeAt(1.75),
  ],
  'lying-cable-face-pull': [
    supine,
    kneesUp,
    facePull,
    adjustArms({ up: [-0.4, -0.05, 0.22], forward: [0.6, 0.42, 0.2], protract: [12, 0] }),
    cable('front', 1.7, 'rope'),
    camera(105, 6),
  ],
  'band-face-pull': [stance(0.36), facePull, band('front', 1.72)],
  'dumbbell-face-pull': [
    bentOver(70),
    facePull,
    fromShoulderWidth,
    adjustArms({ up: [-0.28, 0, 0.25] }),
    dumbbells,
    camera(125, 24),
  ],
  'suspension-face-pull': [facePull, fromShoulderWidth, leaningOnStraps(-12)],
  'face-pull-to-overhead-press': [stance(0.36), facePull, pullAndPress, ropeAt(1.75), lasting(3)],
};
