import { wall } from '../../gear/supports';
import { handstand, palmsDown } from '../../vocabulary/floor-positions';
import { allow, bendsTo, form, keeps, moves, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  lean,
  legs,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, hold, lasting, phases, strides, wave } from '../../vocabulary/timing';
import { feetOnBox, LOCKED_CHEST_HEIGHT_M, onHands, upsideDown } from './inverted';

const STACKED = form(bendsTo('lean', 160), keeps('elbow', 0, 35));
const lockedOut = (chestAhead: number): Recipe => onHands([LOCKED_CHEST_HEIGHT_M], [chestAhead]);

const feetOnWall = (where: 'front' | 'behind', pitchDegrees: number): Recipe => [
  handstand,
  lean({ pitch: pitchDegrees }),
  wall(where, 'feet'),
  STACKED,
];
const backToWall: Recipe = [feetOnWall('front', 187), camera(125, 0)];
const chestToWall: Recipe = [feetOnWall('behind', 173), camera(50, 0)];

/** One leg is already up and the other joins it. */
const kickingUp: Recipe = [
  left(adjustLegs({ hip: [-12, 0] })),
  right(adjustLegs({ hip: [70, 0] })),
];

const handstandWalk: Recipe = [
  upsideDown(184),
  adjustLegs({ hip: wave(-6, 8), knee: 22, spread: 4 }),
  palmsDown({
    out: 0.27,
    forward: [0.22, 0.15, 0.08, 0.01, -0.06, -0.03, 0.08, 0.19],
    up: [-0.67, -0.68, -0.69, -0.68, -0.67, -0.63, -0.6, -0.63],
    stay: false,
  }),
  pin('chest'),
  restOn('hands'),
  strides(1.3),
  form(keeps('lean', 165, 180), moves('leftHand', 0.2)),
  camera(52, 0),
];

/** The toes stay on the wall. `lead` is how far the left hand is nearer to it than the chest. */
const upTheWall = (pitchDegrees: number, lead: number): Recipe => [
  upsideDown(pitchDegrees),
  adjustLegs({ ankle: 50 }),
  left(palmsDown({ forward: 0.14 - lead, up: -0.62 })),
  right(palmsDown({ forward: 0.14 + lead, up: -0.62 })),
  pin('toes'),
  restOn('hands'),
];

const wallWalk: Recipe = [
  phases(
    [upTheWall(75, 0), restOn('feet', 'hands')],
    upTheWall(100, 0),
    upTheWall(122, 0.06),
    upTheWall(138, -0.09),
    upTheWall(152, 0.09),
    upTheWall(163, 0),
  ),
  wall('behind', 'feet', 0.035),
  lasting(4.5),
  form(bendsTo('lean', 155), straightensTo('lean', 80)),
  camera(60, 4),
];

const shoulderTap: Recipe = [
  chestToWall,
  adjustLegs({ spread: 8 }),
  pin('rightHand', { left: -0.28 }),
  restOn('rightHand'),
  phases(
    [],
    [
      right(adjustArms({ out: 0.17 })),
      left(
        arms({
          raise: 115,
          plane: 40,
          rotate: 35,
          elbow: 148,
          turn: -50,
          wrist: 45,
          hand: 'relaxed',
        }),
      ),
    ],
  ),
  bothSides,
  form(keeps('lean', 160, 180), bendsTo('elbow', 110)),
];

const straddled = (pitchDegrees: number, bend: number, hip: number, spread: number): Recipe => [
  lean({ pitch: pitchDegrees }),
  spine({ bend }),
  legs({ plumb: true, hip, spread, ankle: 40 }),
];

const pressToHandstand: Recipe = [
  handstand,
  phases(
    [
      straddled(115, 35, -6, 22),
      adjustLegs({ ankle: 10, toes: 15 }),
      adjustArms({ forward: 0.1 }),
      restOn('hands', 'feet'),
    ],
    [straddled(150, 35, -20, 38), adjustArms({ forward: -0.04 })],
    [straddled(175, 12, -90, 62), adjustArms({ forward: 0.03 })],
    straddled(180, 0, -170, 42),
    [],
  ),
  lasting(4),
  form(bendsTo('lean', 170), keeps('elbow', 0, 40), keeps('knee', 0, 10)),
  camera(45, 0),
];

export const movements: Movements = {
  'wall-handstand-hold': [
    backToWall,
    right(adjustLegs({ hip: [70, 0] })),
    hold,
    // Raised arms and the wall hide most of the front delts from every side.
    allow('red', 80),
  ],
  'chest-to-wall-handstand': [chestToWall, adjustArms({ shrug: [-8, 4] }), hold],
  'freestanding-handstand': [handstand, kickingUp, hold, STACKED, camera(45, 0)],
  'box-pike-hold': [
    upsideDown([163, 168]),
    lockedOut(-0.1),
    feetOnBox(1.15),
    hold,
    STACKED,
    camera(60, 0),
  ],
  'handstand-walk': handstandWalk,
  'wall-walk': wallWalk,
  'handstand-shoulder-tap': shoulderTap,
  'handstand-shrug': [backToWall, adjustArms({ shrug: [-16, 8] })],
  'press-to-handstand': pressToHandstand,
};
