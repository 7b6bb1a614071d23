import { boxUnder, mat, wall } from '../../gear/supports';
import { palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  camera,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
  tip,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, cycle, frozenAt, phases } from '../../vocabulary/timing';
import {
  feetOnBox,
  HEAD_DOWN_CHEST_HEIGHT_M,
  LOCKED_CHEST_HEIGHT_M,
  onHands,
  onParallettes,
  PARALLETTE_HEIGHT_M,
  upsideDown,
} from './inverted';

const HEAD_TO_FLOOR = form(straightensTo('elbow', 30), bendsTo('elbow', 80), bendsTo('lean', 120));

/** The head comes down ahead of the hands, as the chest moves from `from` to `to` metres ahead. */
const lowerHead = (from: number, to: number): Recipe => [
  onHands([LOCKED_CHEST_HEIGHT_M, HEAD_DOWN_CHEST_HEIGHT_M], [from, to]),
  HEAD_TO_FLOOR,
];

const pikePushUp: Recipe = [
  lean({ pitch: 135 }),
  neck({ bend: -12 }),
  legs({ hip: [94, 84], ankle: 5, toes: [38, 58] }),
  palmsDown({ out: 0.29, forward: 0.26, elbowToward: { out: 0.5, up: -0.5, forward: 1 } }),
  pin('toes'),
  restOn('feet', 'hands'),
  tip([0, 16]),
  HEAD_TO_FLOOR,
  camera(70, 6),
];

const heelsOnWall: Recipe = [wall('front', 'feet'), camera(125, 0)];
const wallPushUp: Recipe = [upsideDown([191, 185]), lowerHead(-0.06, 0.08), heelsOnWall];

const kippingPushUp: Recipe = [
  wallPushUp,
  phases(
    atStart,
    atStart,
    frozenAt(0.5),
    atEnd,
    [atEnd, lean({ pitch: 176 }), spine({ bend: 18 }), legs({ hip: 105, spread: 16, knee: 125 })],
    [frozenAt(0.7), legs({ hip: 25, spread: 5, knee: 35, ankle: 20 })],
  ),
  mat,
  cycle(2.8),
];

export const movements: Movements = {
  'pike-push-up': pikePushUp,
  'feet-elevated-pike-push-up': [
    upsideDown([164, 152]),
    lowerHead(-0.1, 0.08),
    feetOnBox(1.17),
    camera(70, 6),
  ],
  'deficit-pike-push-up': [
    pikePushUp,
    restOn(['feet', 0.3], ['hands', PARALLETTE_HEIGHT_M]),
    adjustArms({ forward: 0.06 }),
    tip([0, 28]),
    boxUnder('feet'),
    onParallettes,
  ],
  'handstand-push-up': wallPushUp,
  'chest-to-wall-handstand-push-up': [
    upsideDown([170, 163]),
    lowerHead(-0.09, 0.08),
    wall('behind', 'feet'),
    camera(62, 0),
  ],
  'deficit-handstand-push-up': [
    wallPushUp,
    onHands([0.94, 0.41], [-0.01, 0.13]),
    adjustArms({ up: PARALLETTE_HEIGHT_M, out: 0.32 }),
    onParallettes,
  ],
  'freestanding-handstand-push-up': [upsideDown([180, 163]), lowerHead(-0.08, 0.1), camera(118, 0)],
  'kipping-handstand-push-up': kippingPushUp,
};
