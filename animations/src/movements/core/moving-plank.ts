import { feetApart, palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  camera,
  feet,
  hands,
  lean,
  legs,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { FormRule, Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, cycle, phases } from '../../vocabulary/timing';
import { hipsTurning } from './hips-turning';
import { feetInCradles, onForearms, onHands, toeSliders } from './plank-parts';

const STEP_M = 0.4;

const levelHips = (rule: FormRule): Recipe => form(rule, staysStill('hips'), keeps('spine', 0, 15));

const shoulderTap: Recipe = [
  onHands,
  feetApart,
  phases(
    [],
    left(
      hands({
        from: 'chest',
        out: -0.15,
        up: 0.02,
        forward: 0.13,
        hand: 'relaxed',
        palm: 'back',
        elbowToward: { out: 0.3, up: -0.6, forward: 1 },
      }),
    ),
  ),
  bothSides,
  levelHips(moves('leftHand', 0.45)),
  camera(52, -6),
];

const handPlanted = palmsDown({ from: 'room', out: 0.22, forward: 1.43, flare: 15 });
const forearmPlanted = hands({
  from: 'room',
  out: 0.17,
  up: 0.05,
  forward: 1.76,
  palm: 'in',
  elbowToward: { up: -0.5, forward: 1 },
});
const bothForearmsDown: Recipe = [lean({ pitch: 83 }), forearmPlanted];
const oneHandUp: Recipe = [
  lean({ pitch: 80, spin: 8 }),
  spine({ twist: 12 }),
  left(handPlanted),
  right(forearmPlanted),
];
const bothHandsUp: Recipe = [lean({ pitch: 71 }), handPlanted];

const upDown: Recipe = [
  onHands,
  spine({ bend: 0 }),
  adjustLegs({ spread: 5, stay: true }),
  restOn('rightFoot'),
  phases(bothForearmsDown, oneHandUp, bothHandsUp),
  form(bendsTo('elbow', 80), straightensTo('elbow', 35), keeps('hip', 0, 20)),
];

const feetTogether = adjustLegs({ spread: -1 });
const midHop: Recipe = [
  adjustLegs({ spread: 11, hip: 4, toes: 40 }),
  restOn('hands', ['feet', 0.07]),
];

const plankJack: Recipe = [
  onHands,
  pin('hands'),
  phases(feetTogether, midHop, adjustLegs({ spread: 24 }), midHop),
  cycle(1),
  form(moves('leftAnkle', 0.3), staysStill('hips', 0.1), keeps('knee', 0, 10)),
  camera(40, -12),
];

const hipDip: Recipe = [
  onForearms,
  restOn('feet', 'forearms'),
  pin('elbows', { left: 0 }),
  hipsTurning(-48, 48),
  adjustLegs({ hip: [-8, 16, -8], spread: -3, toes: [30, 68, 30] }),
  form(bendsTo('spine', 40), staysStill('elbows'), keeps('knee', 0, 10)),
  camera(70, 6),
];

const spidermanPlank: Recipe = [
  onHands,
  left(
    legs({
      hip: [0, 45, 138],
      spread: [0, 52, 54],
      rotate: [0, 25, -50],
      knee: [0, 85, 132],
      ankle: [-4, 25],
      toes: [68, 0, 0],
    }),
  ),
  bothSides,
  levelHips(moves('leftKnee', 0.6)),
  camera(72, 20),
];

/** A hand and foot set down `out` metres beyond their usual spot. */
const setDown = (out: number): Recipe => [
  palmsDown({ from: 'room', out: 0.15 + out, forward: 1.34, stay: false }),
  feet({ out: 0.1 + out, forward: -0.135, heel: 68 }),
];
const liftedMidStep: Recipe = [
  palmsDown({ out: 0.25, up: -0.51, forward: 0.08, stay: false }),
  feet({ from: 'hips', out: 0.2, up: -0.39, forward: -0.99, heel: 68 }),
];
const hipsShifted = (share: number): Recipe =>
  pin('hips', { left: share * STEP_M, up: 0.46, forward: 0.83 });

const lateralWalk: Recipe = [
  onHands,
  restOn(),
  lean({ pitch: 68 }),
  setDown(0),
  phases(
    hipsShifted(0),
    [hipsShifted(0.25), left(liftedMidStep)],
    [hipsShifted(0.5), left(setDown(STEP_M))],
    [hipsShifted(0.75), left(setDown(STEP_M)), right(liftedMidStep)],
    [hipsShifted(1), left(setDown(STEP_M)), right(setDown(-STEP_M))],
  ),
  form(moves('hips', 0.35), keeps('hip', 0, 25), keeps('spine', 0, 10)),
  camera(40, -12),
];

/** The forearms stay put while the shoulders travel from over the elbows to well behind them. */
const bodySaw: Recipe = [
  onForearms,
  adjustArms({ raise: [-12, 42], elbow: [102, 48], rotate: 0 }),
  adjustLegs({ hip: 6, toes: 74 }),
  pin('elbows'),
  form(moves('hips', 0.2), staysStill('hands'), keeps('hip', 0, 12)),
];

export const movements: Movements = {
  'plank-shoulder-tap': shoulderTap,
  'plank-up-down': upDown,
  'plank-jack': plankJack,
  'plank-hip-dip': hipDip,
  'plank-reach': [
    onForearms,
    feetApart,
    left(adjustArms({ raise: [0, 92], elbow: [90, 4], hand: [1, 0] })),
    bothSides,
    levelHips(bendsTo('shoulder', 160)),
  ],
  'spiderman-plank': spidermanPlank,
  'lateral-plank-walk': lateralWalk,
  'body-saw': [bodySaw, toeSliders],
  'suspension-body-saw': [bodySaw, feetInCradles('forearms', 0.18)],
};
