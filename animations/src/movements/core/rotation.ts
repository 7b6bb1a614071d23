import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import type { Value } from '../../body/pose';
import { onJoint } from '../../body/trunk';
import { anchorFor, ATTACHMENT_GRIPS, linesOf } from '../../gear/anchors';
import type { Attachment, Height } from '../../gear/anchors';
import { bandShapes } from '../../gear/bands';
import { landmine, lightBarbell } from '../../gear/bars';
import { cable, weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import { crosswiseDumbbell, medicineBall } from '../../gear/hand-weights';
import { ROLLER_RADIUS_M } from '../../gear/machines';
import { offSkin } from '../../gear/segments';
import { beams, disc, onFloor, post, rod, sphere, tube } from '../../gear/shapes';
import { DOWN, LEFT, moved, point, UP } from '../../space';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, moves, staysStill } from '../../vocabulary/form';
import { barOnBack, gripWidth } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, hands, lean, pin, restOn, spine } from '../../vocabulary/joints';
import { seated, stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';

/** Out and forward, so that the line clears the chest at the end of the turn. */
const SIDE_ANCHOR_SHIFT = point(-0.25, 0, 0.35);

const turning = form(bendsTo('spine', 30), moves('hands', 0.7), keeps('elbow', 0, 60));

/** Clasped in front of the breastbone, `up` metres above the shoulders. */
const longArms = (up: Value): Recipe =>
  hands({ from: 'chest', out: 0.03, up, reachForward: 0.97, palm: 'in' });

/** From right to left, with the right foot pivoting on its ball. */
const standingTurn: Recipe = [
  left(feet({ out: 0.3, toeOut: 14, knee: 18 })),
  right(feet({ out: [0.3, 0.3, 0.42], toeOut: [14, 14, -24], heel: [0, 0, 26], knee: 18 })),
  lean({ yaw: [-16, 22], pitch: 5 }),
  spine({ twist: [-38, 32] }),
  turning,
  camera(12, 10),
];

const twist: Recipe = [standingTurn, longArms(-0.14)];
const chop: Recipe = [
  standingTurn,
  longArms([0.42, -0.42]),
  lean({ pitch: [0, 16] }),
  spine({ bend: [-4, 12] }),
  adjustLegs({ knee: [12, 38] }),
];
const lift: Recipe = [
  standingTurn,
  longArms([-0.36, 0.46]),
  lean({ pitch: [32, 0] }),
  spine({ bend: [10, -4] }),
  adjustLegs({ knee: [58, 12] }),
];

const kneelingTurn: Recipe = [halfKneeling, spine({ twist: [-36, 36] }), turning, camera(18, 10)];

/** The knee nearer a low pulley is down, so that the rope passes clear of the thigh. */
const onRightKnee: Recipe = [
  kneeling,
  left(feet({ forward: 0.46 })),
  pin('rightKnee'),
  restOn('rightKnee'),
  camera(-8, 10),
];

const sidePulley = (height: Height, attachment: Attachment = 'clasped'): Recipe =>
  cable('right', height, attachment, SIDE_ANCHOR_SHIFT);

function sideBand(height: Height): Recipe {
  return load(
    `band right ${height}`,
    (view) => {
      const [line] = linesOf(view, 'clasped');
      const anchor = anchorFor(view, line, 'right', height).add(SIDE_ANCHOR_SHIFT);
      const { tie, shapes } = line.hitch(anchor);
      return [
        shapes,
        bandShapes(tie, anchor),
        sphere(anchor, 0.042, 'band'),
        post(moved(anchor, UP, 0.15)),
      ];
    },
    ATTACHMENT_GRIPS.clasped,
  );
}

const landmineRotation: Recipe = [
  stance(0.6, 14),
  adjustLegs({ knee: [30, 12, 30] }),
  lean({ yaw: [-18, 18], pitch: [12, 6, 12] }),
  spine({ twist: [-36, 36] }),
  longArms([-0.34, 0.1, 0.3, 0.1, -0.34]),
  landmine(),
  form(bendsTo('spine', 30), moves('hands', 0.8), getsAbove('hands', 'shoulders', 0.1)),
  camera(32, 14),
];

const seatedTurn: Recipe = [
  seated,
  spine({ twist: [-46, 46] }),
  form(bendsTo('spine', 40), staysStill('knees')),
];

/** The chest pads and handles hang from a hub over the head and turn with the shoulders. */
const rotaryTorsoMachine = load('machine rotary torso', ({ body, start, progress }) => {
  const hub = point(0, 1.62, 0);
  const stackTop = point(0, hub.y, -0.55);
  const sides = SIDES.flatMap((side) => {
    const onChest = (up: number, forward: number): Vector3 =>
      onJoint(body.trunk.chest, point(OUTWARD[side] * 0.17, up, forward));
    const grip = gripOf(body.arms[side]);
    const kneePad = offSkin(start, { segment: 'thigh', face: 'inner', along: 0.85 }, side, 0.025);
    return [
      disc(onChest(-0.02, 0.15), UP, ROLLER_RADIUS_M, 0.2, 'pad'),
      ...tube(
        [
          hub,
          onChest(0, 0.15).setY(hub.y - 0.08),
          onChest(-0.14, 0.15),
          moved(grip, DOWN, 0.08),
          moved(grip, UP, 0.08),
        ],
        0.016,
        'trim',
      ),
      disc(kneePad, UP, ROLLER_RADIUS_M, 0.2, 'pad'),
      rod(kneePad, onFloor(kneePad).setX(0), 0.018, 'frame'),
    ];
  });
  return [
    sides,
    disc(hub, UP, 0.1, 0.06, 'trim'),
    beams(hub, stackTop),
    weightStack(stackTop, LEFT, progress * 0.3),
    beams(onFloor(stackTop), onFloor(landmark(start, 'knees'))),
  ];
});

const machineRotation: Recipe = [
  seatedTurn,
  stance(0.56, 18),
  hands({
    from: 'chest',
    out: 0.19,
    up: -0.06,
    forward: 0.34,
    thumb: 'up',
    elbowToward: { out: 0.5, up: -1 },
  }),
  rotaryTorsoMachine,
  camera(10, 12),
];

export const movements: Movements = {
  'machine-torso-rotation': machineRotation,
  'cable-twist': [twist, sidePulley('level')],
  'band-twist': [twist, sideBand('level')],
  'landmine-rotation': landmineRotation,
  'seated-barbell-twist': [seatedTurn, stance(0.6, 20), barOnBack, lightBarbell, camera(10, 14)],
  'cable-woodchop': [chop, sidePulley('high')],
  'half-kneeling-cable-chop': [
    kneelingTurn,
    longArms([0.4, -0.46]),
    gripWidth(0.24),
    sidePulley('high', 'rope'),
  ],
  'band-woodchop': [chop, sideBand('high')],
  'reverse-cable-woodchop': [lift, sidePulley('low')],
  'half-kneeling-cable-lift': [
    kneelingTurn,
    onRightKnee,
    longArms([-0.52, 0.42]),
    gripWidth(0.24),
    sidePulley('low', 'rope'),
  ],
  'dumbbell-woodchop': [lift, crosswiseDumbbell],
  'medicine-ball-woodchop': [lift, medicineBall],
};
