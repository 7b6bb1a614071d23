import { barbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { trapBar } from '../../gear/specialty-bars';
import { mat } from '../../gear/supports';
import { kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, moves } from '../../vocabulary/form';
import { armsForward, armsHanging, barOnBack, handsAtChest } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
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
import { splitSquat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, limbsSwapped, right } from '../../vocabulary/sides';
import { atEnd, atStart, cycle, oneWay, phases } from '../../vocabulary/timing';
import {
  armsSwungBack,
  armsSwungUp,
  crouched,
  jumpForm,
  landed,
  loaded,
  onTiptoe,
  springingUp,
  tucked,
  upright,
} from './jump-phases';

/** Up from `bottom` through `rising` to `peak`, `heightM` off the floor, and down the same way. */
function jumpOnTheSpot(bottom: Recipe, rising: Recipe, peak: Recipe, heightM: number): Recipe {
  return [
    phases(bottom, rising, [peak, travel({ up: heightM })], rising, bottom),
    cycle(1.4),
    jumpForm(heightM),
  ];
}

/** With the arms left free for a load. */
function squatJump(knee: number, pitchDegrees: number, heightM: number): Recipe {
  return [
    feet({
      out: 0.17,
      toeOut: 14,
      knee: [8, knee * 0.6, knee, knee * 0.7, 6, 6, 10, knee * 0.55],
      heel: [0, 0, 0, 0, 34, 34, 24, 0],
    }),
    lean({
      pitch: [
        3,
        pitchDegrees * 0.7,
        pitchDegrees,
        pitchDegrees * 0.75,
        3,
        2,
        4,
        pitchDegrees * 0.6,
      ],
    }),
    neck({ bend: [0, -12, -18, -12, 0, 0, 0, -10] }),
    travel({
      up: [0, 0, 0, 0, 0, 0, 0, 0, 0.2, 0.8, 1, 0.75, 0, 0, 0, 0].map((share) => share * heightM),
    }),
    cycle(1.7),
    jumpForm(heightM),
    camera(52),
  ];
}

const kneesToChest: Recipe = [
  legs({ plumb: true, hip: 112, knee: 125, spread: 5, ankle: 20 }),
  lean({ pitch: 6 }),
  spine({ bend: 12 }),
  armsForward,
];

const feetTogether = adjustLegs({ out: 0.09, toeOut: 6 });
const handsByShins: Recipe = [
  crouched(112),
  lean({ pitch: 44 }),
  feetTogether,
  armsHanging,
  adjustArms({ hand: 'flat' }),
];
const starOpening: Recipe = [onTiptoe, feetTogether, arms({ raise: 55, plane: 80, hand: 'flat' })];
const star: Recipe = [
  legs({ spread: 34, ankle: 35 }),
  arms({ raise: 132, plane: 88, rotate: 70, hand: 'flat' }),
];

const lungeArms: Recipe = [
  left(arms({ raise: -35, elbow: 80, out: 0.28 })),
  right(arms({ raise: 40, elbow: 90, out: 0.24 })),
];
const lungeBottom: Recipe = [splitSquat, atEnd, lungeArms];
const lungeTop: Recipe = [splitSquat, atStart, lungeArms, travel({ up: 0.04 })];
const legsPassing: Recipe = [
  crouched(30),
  adjustLegs({ heel: 30, out: 0.12 }),
  arms({ elbow: 85, out: 0.27 }),
  pin('hips'),
  travel({ up: 0.16 }),
];

const sittingBack: Recipe = [
  kneeling,
  adjustLegs({ hip: 50, knee: 142, spread: 5 }),
  lean({ pitch: 42 }),
  neck({ bend: -22 }),
  armsSwungBack,
];
const hipsSnapped: Recipe = [kneeling, armsForward, travel({ up: 0.1 })];

export const movements: Movements = {
  'jump-squat': [squatJump(112, 38, 0.26), handsAtChest],
  'dumbbell-jump-squat': [
    squatJump(95, 34, 0.2),
    armsHanging,
    adjustArms({ raise: 14 }),
    dumbbells,
  ],
  'barbell-jump-squat': [squatJump(88, 30, 0.15), barOnBack, barbell, camera(35)],
  'trap-bar-jump': [squatJump(85, 40, 0.16), armsHanging, trapBar(), camera(35)],
  'vertical-jump': [
    phases(
      [upright, armsSwungUp],
      [crouched(35), armsForward],
      loaded,
      springingUp,
      [onTiptoe, armsSwungUp, travel({ up: 0.42 })],
      [springingUp, travel({ up: 0.05 })],
      landed,
    ),
    cycle(1.8),
    jumpForm(0.4),
    camera(60),
  ],
  'tuck-jump': [
    jumpOnTheSpot([crouched(65), armsSwungBack], [onTiptoe, armsForward], kneesToChest, 0.85),
    camera(62),
  ],
  'star-jump': [jumpOnTheSpot(handsByShins, starOpening, star, 0.38), camera(22)],
  'jumping-lunge': [
    phases(
      lungeBottom,
      lungeTop,
      legsPassing,
      [lungeTop, limbsSwapped],
      [lungeBottom, limbsSwapped],
      [lungeTop, limbsSwapped],
      legsPassing,
      lungeTop,
    ),
    cycle(1.8),
    form(bendsTo('knee', 85), moves('leftAnkle', 0.8)),
    camera(64),
  ],
  'kneeling-jump': [
    phases(
      [sittingBack, lean({ pitch: 12 }), neck({ bend: -5 }), armsForward],
      sittingBack,
      hipsSnapped,
      [tucked, travel({ up: 0.2 })],
      [landed, crouched(112)],
      landed,
    ),
    mat,
    oneWay,
    form(moves('hips', 0.25), moves('ankles', 0.4)),
    camera(108),
  ],
};
