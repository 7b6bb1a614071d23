import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { landmark } from '../../body/landmarks';
import type { Value } from '../../body/pose';
import { clearances } from '../../checks/clearance';
import { skinOf } from '../../figure/regions';
import type { Region } from '../../figure/regions';
import { prop } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { mat } from '../../gear/supports';
import { FORWARD, LEFT, moved, point } from '../../space';
import { kneesUp, sideLying, sidePlank } from '../../vocabulary/floor-positions';
import { form } from '../../vocabulary/form';
import { armsCrossed, handsBehindHead } from '../../vocabulary/holds';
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
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { FormRule, Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { legsPointing } from './aimed-limbs';
import { figureFourLeg, forearmsLevel, palmsBehind } from './stretch-positions';

const FOAM_RADIUS_M = 0.075;
/** Skin sinks a little into the top of the roller. */
const ON_ROLLER_M = 0.135;
const WIDEST_GAP_M = 0.012;

/** A roller under a region, starting at `spot` on the floor. It rolls half as far as the hips go. */
function rollerUnder(region: Region, spot: Vector3, axis = LEFT): Recipe {
  const rollerFor = (body: Body, start: Body): Shape => {
    const shift = moved(landmark(body, 'hips'), landmark(start, 'hips'), -1).projectOnPlane(axis);
    return disc(moved(spot, shift, 0.5).setY(FOAM_RADIUS_M), axis, FOAM_RADIUS_M, 0.54, 'ball');
  };
  const staysOnRoller: FormRule = (bodies) => {
    const gaps = bodies.map((body) =>
      Math.min(
        ...clearances(body, skinOf(body, region), rollerFor(body, bodies[0])).map(({ gap }) => gap),
      ),
    );
    const widest = Math.max(...gaps);
    return widest > WIDEST_GAP_M
      ? `the gap from ${region} to the roller is ${widest.toFixed(3)}`
      : undefined;
  };
  return [
    prop('foam roller', ({ body, start }) => [rollerFor(body, start)]),
    mat,
    form(staysOnRoller),
  ];
}

const faceDownOnForearms: Recipe = [
  lean({ pitch: 84 }),
  spine({ bend: -6 }),
  neck({ bend: -12 }),
  legs({ plumb: true, hip: -88, knee: 6, ankle: 40 }),
];

/** Sitting clear of the floor, with the hips swinging `metres` away from the hands. */
function proppedOnHands(hipHeightM: Value, metres: number): Recipe {
  return [
    pin('hips', { up: hipHeightM, forward: [0, metres] }),
    lean({ pitch: [-46, -58] }),
    spine({ bend: 22 }),
    neck({ bend: 18 }),
    palmsBehind(-0.26),
  ];
}

const outerThigh: Recipe = [
  sidePlank,
  spine({ side: 20 }),
  right(legs({ spread: -10 }), adjustArms({ raise: [78, 42] })),
  left(feet({ out: 0.3, forward: -1.08, toeOut: 115 })),
  pin('rightElbow', { left: 0 }),
  restOn(['rightThigh', ON_ROLLER_M], 'rightForearm'),
  rollerUnder('rightThigh', point(0, 0, -0.84)),
];

const innerThigh: Recipe = [
  faceDownOnForearms,
  pin('hips', { up: 0.24, left: [-0.08, 0.08] }),
  lean({ pitch: 77.5, yaw: [9, -9] }),
  forearmsLevel([0]),
  left(legsPointing({ out: 1, forward: -0.2 }, { up: -0.25, forward: -1 })),
  right(adjustLegs({ hip: -70, knee: 22, ankle: 55 })),
  oneLeg,
  rollerUnder('leftThigh', point(0.3, 0, -0.04), FORWARD),
];

export const movements: Movements = {
  'foam-roll-quads': [
    faceDownOnForearms,
    forearmsLevel([30, -18]),
    pin('elbows'),
    restOn(['thighs', ON_ROLLER_M - 0.01], 'forearms'),
    rollerUnder('thighs', point(0, 0, -0.8)),
    camera(78, 4),
  ],
  'foam-roll-hamstrings': [
    proppedOnHands(0.21, 0.22),
    legs({ plumb: true, hip: 90, knee: 4, ankle: 10 }),
    rollerUnder('thighs', point(0, 0, 0.33)),
    camera(84, 2),
  ],
  'foam-roll-calves': [
    proppedOnHands(0.19, 0.22),
    legs({ plumb: true, hip: [92, 95], ankle: 10 }),
    rollerUnder('shins', point(0, 0, 0.7)),
    camera(84, 4),
  ],
  'foam-roll-glutes': [
    proppedOnHands(0.22, 0.14),
    lean({ pitch: [-54, -60], spin: 12 }),
    right(feet({ forward: 0.66 })),
    figureFourLeg([119, 128]),
    rollerUnder('seat', point(0, 0, 0.02)),
    camera(72, 6),
  ],
  'foam-roll-outer-thigh': [outerThigh, camera(-105, 20)],
  'foam-roll-adductors': [innerThigh, camera(36, 3)],
  'foam-roll-upper-back': [
    lean({ pitch: -90 }),
    spine({ bend: 10 }),
    neck({ bend: 16 }),
    feet({ forward: 0.68 }),
    armsCrossed,
    pin('hips', { forward: [0, 0.22] }),
    restOn(['ribs', ON_ROLLER_M]),
    rollerUnder('trunk', point(0, 0, -0.32)),
    camera(112, 0),
  ],
  'foam-roll-lats': [
    sideLying,
    lean({ pitch: 68 }),
    spine({ side: 0 }),
    neck({ side: 5 }),
    pin('hips', { up: 0.22, forward: [0, 0.16] }),
    right(
      legs({ hip: 15, knee: 30, spread: -20 }),
      arms({ raise: 148, plane: 80, elbow: 8, rotate: 60, hand: 'relaxed' }),
    ),
    left(feet({ out: 0.36, forward: -0.5, toeOut: 120 })),
    rollerUnder('trunk', point(0, 0, 0.42)),
    camera(-62, 14),
  ],
  'foam-roller-thoracic-extension': [
    kneesUp,
    pin('hips'),
    restOn('seat'),
    lean({ pitch: [-66, -50] }),
    spine({ bend: [14, -40] }),
    neck({ bend: [12, -4] }),
    handsBehindHead,
    rollerUnder('trunk', point(0, 0, -0.35)),
    camera(112, 6),
  ],
};
