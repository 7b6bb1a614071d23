import { dumbbells } from '../../gear/hand-weights';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { arms, camera, feet, hands, lean, legs, neck, pin, restOn } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import { DUMBBELL_CLEAN_GRIP, DUMBBELL_PRESS_GRIP } from '../../vocabulary/lift-grips';
import { liftPhases } from '../../vocabulary/lift-phases';
import { recovered, THRUSTER_CATCH } from '../../vocabulary/lift-stages';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { atEnd, oneWay, phases } from '../../vocabulary/timing';

const PLANK_PITCH_DEGREES = 66;
const HANDLE = { up: 0.066, forward: 0.36 };

/** On dumbbells that lie on the floor, each `out` metres from the midline. */
const onHandles = (out: number): Recipe =>
  hands({ from: 'room', out, ...HANDLE, thumb: 'forward', flare: 25 });

const plankOnHandles = (pitchDegrees: number, out: number): Recipe => [
  lean({ pitch: pitchDegrees }),
  neck({ bend: -8 }),
  legs({ spread: 6, ankle: -4, toes: 68, stay: true }),
  pin('toes', { forward: HANDLE.forward - 1.28 }),
  restOn('feet'),
  onHandles(out),
];

const pushUpPhases = (out: number): Recipe[] =>
  [PLANK_PITCH_DEGREES, 84, PLANK_PITCH_DEGREES].map((pitch) => plankOnHandles(pitch, out));

/** The feet jump in, with the hips high, and land `feetOut` metres from the midline. */
const jumpInPhases = (out: number, feetOut: number): Recipe[] => [
  [
    lean({ pitch: 100 }),
    legs({ plumb: true, hip: -15, spread: 10, knee: 75, ankle: 15 }),
    pin('chest', { up: 0.72, forward: HANDLE.forward - 0.03 }),
    onHandles(out),
  ],
  [
    feet({ out: feetOut, toeOut: 16 }),
    lean({ pitch: 76 }),
    neck({ bend: -24 }),
    pin('chest', { up: 0.72, forward: 0.24 }),
    onHandles(out),
  ],
];

const rowed = hands({
  out: 0.29,
  up: -0.22,
  forward: -0.2,
  thumb: 'forward',
  elbowToward: { out: 0.2, forward: -1 },
});
const swung = (raise: number, out: number): Recipe => arms({ plumb: true, raise, out, elbow: 8 });

const devilPress = phases(
  ...pushUpPhases(0.15),
  ...jumpInPhases(0.15, 0.36),
  [hinge(66, 48), atEnd, stance(0.72, 16), swung(-18, 0.08)],
  [stance(0.72, 16), swung(70, 0.16)],
  [stance(0.72, 16), swung(176, 0.2)],
);

const manMaker = phases(
  ...pushUpPhases(0.33),
  [plankOnHandles(PLANK_PITCH_DEGREES, 0.33), left(rowed)],
  plankOnHandles(PLANK_PITCH_DEGREES, 0.33),
  [plankOnHandles(PLANK_PITCH_DEGREES, 0.33), right(rowed)],
  plankOnHandles(PLANK_PITCH_DEGREES, 0.33),
  ...jumpInPhases(0.33, 0.15),
  ...liftPhases(DUMBBELL_CLEAN_GRIP, [], THRUSTER_CATCH),
  [recovered, DUMBBELL_PRESS_GRIP.lockedOut],
);

const fromPlank: Recipe = [
  dumbbells,
  oneWay,
  form(bendsTo('lean', 78), straightensTo('knee'), getsAbove('hands', 'head', 0.35)),
  camera(62, 16),
];

export const movements: Movements = {
  'dumbbell-devil-press': [devilPress, fromPlank],
  'dumbbell-man-maker': [manMaker, fromPlank],
};
