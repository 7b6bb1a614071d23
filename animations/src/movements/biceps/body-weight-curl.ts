import { landmark } from '../../body/landmarks';
import { stirrup } from '../../gear/attachments';
import { bandShapes, rings, straps } from '../../gear/bands';
import { load } from '../../gear/gear';
import { rackedBar } from '../../gear/handholds';
import { disc } from '../../gear/shapes';
import { moved, point, towards, UP } from '../../space';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  pin,
  restOn,
  tip,
} from '../../vocabulary/joints';
import { plankAt } from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const BODY_CURL = form(bendsTo('elbow', 105), straightensTo('elbow'), keeps('hip', 0, 15));

/** The body tips about the heels until the forehead reaches hands that are `heightM` up. */
const leaningCurl = (heightM: number): Recipe => [
  lean({ pitch: -45 }),
  legs({ ankle: [22, 12] }),
  hands({
    from: 'chest',
    out: 0.2,
    up: 0.16,
    reachForward: 0.995,
    thumb: 'out',
    elbowToward: { up: -1, forward: [0, 1] },
    stay: true,
  }),
  pin('ankles'),
  restOn('feet', ['hands', heightM]),
  tip([0, 16]),
  BODY_CURL,
  camera(112, 18),
];

const strapFromLeft = load('suspension strap from left', ({ body, start }) => {
  const anchor = moved(landmark(start, 'leftHand'), point(0.55, 0.5, 0));
  const grip = landmark(body, 'leftHand');
  const tie = moved(grip, towards(grip, anchor), 0.16);
  return [
    stirrup(body.arms.left, tie),
    bandShapes(tie, anchor),
    disc(anchor, UP, 0.07, 0.03, 'trim'),
  ];
});

export const movements: Movements = {
  'suspension-biceps-curl': [leaningCurl(1.5), straps(0.8)],
  'bodyweight-biceps-curl': [leaningCurl(1.45), rackedBar, camera(128, 20)],
  'single-arm-suspension-curl': [
    feet({ out: 0.07, knee: 5 }),
    lean({ roll: [-27, -8] }),
    pin('hips', { left: [-0.38, -0.11] }),
    hands({
      from: 'chest',
      out: 0.9,
      up: 0.06,
      forward: 0.08,
      turn: -80,
      elbowToward: { out: [0, 1], up: -1 },
      stay: true,
    }),

    otherHandOnHip,
    strapFromLeft,
    BODY_CURL,
    camera(12),
  ],
  'pelican-curl': [
    plankAt(50),
    adjustLegs({ toes: [34, 38, 52, 66] }),
    arms({
      raise: [-30, -62, -62, -52],
      plane: -10,
      rotate: [48, 44, 40, 0],
      elbow: [128, 114, 64, 12],
      turn: -80,
    }),
    restOn('feet', ['hands', 0.78]),
    rings,
    BODY_CURL,
    camera(66, 6),
  ],
};
