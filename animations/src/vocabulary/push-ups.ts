import type { HandPlace, Value } from '../body/pose';
import { benchUnder } from '../gear/benches';
import { MEDICINE_BALL_RADIUS_M } from '../gear/hand-weights';
import { mat } from '../gear/supports';
import { highPlank, palmsDown } from './floor-positions';
import { bendsTo, form, keeps, straightensTo } from './form';
import {
  adjustArms,
  adjustLegs,
  camera,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  tip,
} from './joints';
import type { Recipe } from './recipe';

export const TOP_PITCH_DEGREES = 71;
export const BOTTOM_PITCH_DEGREES = 85;
/** From the toes to hands that are under the shoulders. */
const HANDS_AHEAD_M = 1.34;

export const RIGID_PUSH = form(
  bendsTo('elbow', 90),
  straightensTo('elbow', 30),
  keeps('hip', 0, 15),
);

/** The body tips about the toes while the hands stay put. */
export const pushUp: Recipe = [
  highPlank,
  palmsDown({ out: 0.32, forward: 0.05, flare: 45, protract: [8, -10] }),
  tip([0, 15]),
  adjustLegs({ toes: [66, 80] }),
  RIGID_PUSH,
  camera(52),
];

export const handsRaised = (heightM: number): Recipe => [
  restOn('feet', ['hands', heightM]),
  adjustArms({ forward: 0.05 + heightM * 0.38 }),
  adjustLegs({ toes: [66 - heightM * 45, 80 - heightM * 45] }),
];

export const feetRaised = (heightM: number): Recipe => [
  restOn(['feet', heightM], 'hands'),
  adjustArms({ forward: 0 }),
  neck({ bend: [-8, -24] }),
  tip([0, 14]),
];

export const inclinePushUp: Recipe = [pushUp, handsRaised(0.45), benchUnder('hands', 'across')];

export const declinePushUp: Recipe = [
  pushUp,
  feetRaised(0.43),
  adjustLegs({ ankle: 10, toes: [70, 82] }),
  benchUnder('feet', 'across'),
];

export const kneePushUp: Recipe = [
  pushUp,
  lean({ pitch: 58 }),
  legs({ knee: [75, 62], ankle: 35 }),
  adjustArms({ forward: 0.05 }),
  pin('knees'),
  restOn('knees', 'hands'),
  tip([0, 24]),
  mat,
];

/** Fists in place of flat palms, turned to face each other. */
export const onFists = (outM: number): Recipe =>
  hands({
    out: outM,
    reachUp: -0.995,
    thumb: 'forward',
    flare: 25,
    protract: [8, -10],
    stay: true,
  });

// For push-ups in which the hands differ or move, the plank and the hands are placed separately.

/** A straight body on its toes, `pitchDegrees` from upright. */
export const plankAt = (pitchDegrees: Value): Recipe => [
  lean({ pitch: pitchDegrees }),
  neck({ bend: -8 }),
  legs({ ankle: -4, toes: 74 }),
  pin('rightToes'),
  restOn('rightFoot'),
  RIGID_PUSH,
  camera(52),
];

export const palmsAt = (place: HandPlace = {}): Recipe =>
  palmsDown({ from: 'room', out: 0.3, forward: HANDS_AHEAD_M, flare: 45, stay: false, ...place });

export const plankTop: Recipe = [plankAt(TOP_PITCH_DEGREES), palmsAt()];
export const plankBottom: Recipe = [plankAt(BOTTOM_PITCH_DEGREES), palmsAt({ protract: -10 })];

export const palmOnMedicineBall = palmsAt({
  out: 0.42,
  up: MEDICINE_BALL_RADIUS_M * 2,
  fingers: { out: 0.5, forward: 1 },
});
