import type { Value } from '../../body/pose';
import { anchorFor, linesOf } from '../../gear/anchors';
import type { Height } from '../../gear/anchors';
import { ATTACHMENT_GRIPS } from '../../gear/attachments';
import type { Attachment } from '../../gear/attachments';
import { bandShapes } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { load } from '../../gear/gear';
import { medicineBall } from '../../gear/hand-weights';
import { landmine } from '../../gear/landmine';
import { post, sphere } from '../../gear/shapes';
import { crosswiseDumbbell } from '../../gear/two-hand-weights';
import { moved, point, UP } from '../../space';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, moves } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, hands, lean, pin, restOn, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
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

export const movements: Movements = {
  'cable-twist': [twist, sidePulley('level')],
  'band-twist': [twist, sideBand('level')],
  'landmine-rotation': landmineRotation,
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
