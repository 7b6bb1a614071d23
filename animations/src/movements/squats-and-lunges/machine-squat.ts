import type { Vector3 } from 'three';
import { about, DOWN, LEFT, moved, point, turned } from '../../space';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, feet, hands, lean, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { squatLever, squatSled, swingingBackPad } from './squat-machines';

const ARC_SHARES = [0, 0.25, 0.5, 0.75, 1];

const underShoulderPads: Recipe = [
  hands({
    from: 'chest',
    out: 0.25,
    up: 0.06,
    forward: 0.24,
    palm: 'in',
    elbowToward: { out: 0.2, up: -1 },
  }),
  form(bendsTo('knee', 100), straightensTo('knee', 28), staysStill('ankles')),
  camera(55),
];

const onFootplate = (up: number, tilt: number): Step => feet({ out: 0.18, toeOut: 14, up, tilt });

/** The hips start at `top` and slide `distance` metres along the line of the trunk. */
function sledSquat(pitchDegrees: number, top: Vector3, distance: number): Recipe {
  const bottom = moved(top, turned(DOWN, about(LEFT, pitchDegrees)), distance);
  return [
    underShoulderPads,
    lean({ pitch: pitchDegrees }),
    pin('hips', { up: [top.y, bottom.y], forward: [top.z, bottom.z] }),
    squatSled(pitchDegrees < 0 ? 'back' : 'front'),
  ];
}

/** With the back on the lever's pad, the hips start at `top` and turn about the pivot as the trunk does. */
function swingingSquat([from, to]: [number, number], top: Vector3, pivot: Vector3): Recipe {
  const path = ARC_SHARES.map((share) =>
    turned(moved(top, pivot, -1), about(LEFT, (to - from) * share)).add(pivot),
  );
  return [
    underShoulderPads,
    lean({ pitch: [from, to] }),
    pin('hips', { up: path.map(({ y }) => y), forward: path.map(({ z }) => z) }),
    squatLever(pivot),
    swingingBackPad,
  ];
}

/** Facing the pivot with only the shoulders on pads, so that the hips are free to go back. */
function leverSquat(pivot: Vector3): Recipe {
  return [squat(34, 116), adjustLegs({ up: 0.1 }), underShoulderPads, squatLever(pivot)];
}

export const movements: Movements = {
  'machine-hack-squat': [onFootplate(0.3, 28), sledSquat(-40, point(0, 0.83, -0.8), 0.5)],
  'pendulum-squat': [
    onFootplate(0.22, 20),
    swingingSquat([-20, -43], point(0, 1.01, -0.56), point(0, 1.3, 0.7)),
    camera(72),
  ],
  'machine-v-squat': [
    onFootplate(0.12, 12),
    swingingSquat([-22, -2], point(0, 0.98, -0.43), point(0, 0.45, -1.6)),
  ],
  'lying-machine-squat': [
    onFootplate(0.78, 82),
    sledSquat(-86, point(0, 0.62, -0.96), 0.44),
    camera(100, 22),
  ],
  'reverse-hack-squat': [
    onFootplate(0.16, -15),
    sledSquat(35, point(0, 1.1, 0.17), 0.59),
    camera(112),
  ],
  'reverse-v-squat': [
    leverSquat(point(0, 0.45, 1.5)),
    lean({ pitch: [20, 38] }),
    pin('hips', { forward: [0.2, -0.24] }),
    camera(105),
  ],
  'machine-squat': [leverSquat(point(0, 1.3, 1.15)), camera(68)],
};
