import { onJoint } from '../../body/trunk';
import { prop } from '../../gear/gear';
import { rod } from '../../gear/shapes';
import { boxUnder } from '../../gear/supports';
import { crosswiseDumbbell } from '../../gear/two-hand-weights';
import { between, point } from '../../space';
import { allFours, kneesUp, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, staysStill } from '../../vocabulary/form';
import { armsCrossed } from '../../vocabulary/holds';
import { adjustArms, camera, feet, hands, lean, neck, pin, spine } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';

const BOX_HEIGHT_M = 0.3;

const jeffersonCurl: Recipe = [
  feet({ out: 0.11, up: BOX_HEIGHT_M, knee: 4 }),
  lean({ pitch: [0, 4, 48, 106] }),
  spine({ bend: [0, 48, 64, 54] }),
  neck({ bend: [4, 38, 30, 15] }),
  hands({ reachUp: -1, forward: [0.1, 0.02, 0.02, 0.18], clearLegs: 0.08 }),
  crosswiseDumbbell,
  boxUnder('feet', 'start', point(0, 0, -0.03)),
  form(keeps('knee', 0, 10), bendsTo('spine', 55), getsAbove('ankles', 'hands', -0.05)),
];

const stickOnSpine = prop('stick on the spine', ({ body }) => {
  const tailbone = onJoint(body.trunk.hips, point(0, 0, -0.135));
  const backOfHead = onJoint(body.trunk.head, point(0, 0, -0.115));
  return [
    rod(between(tailbone, backOfHead, -0.2), between(tailbone, backOfHead, 1.3), 0.013, 'wood'),
  ];
});

const dowelHinge: Recipe = [
  hinge(68),
  spine({ bend: -4 }),
  neck({ bend: -12 }),
  right(
    hands({
      from: 'chest',
      up: 0.13,
      forward: -0.135,
      elbowToward: { out: 0.6, up: 1, forward: 0.3 },
    }),
  ),
  left(hands({ from: 'hips', up: 0.15, forward: -0.13, elbowToward: { out: 1, forward: -0.3 } })),
  stickOnSpine,
];

export const movements: Movements = {
  'cat-cow': [
    allFours,
    spine({ bend: [-34, 52] }),
    neck({ bend: [-28, 30] }),
    adjustArms({ protract: [-4, 14] }),
    form(bendsTo('spine', 45), staysStill('hips'), staysStill('hands', 0.01)),
    camera(96, 22),
  ],
  'jefferson-curl': [jeffersonCurl, camera(100)],
  'pelvic-tilt': [
    supine,
    kneesUp,
    armsCrossed,
    pin('hips', { up: [0.1, 0.12] }),
    lean({ pitch: [-75, -102] }),
    spine({ bend: [-24, 18] }),
    neck({ bend: [8, -22] }),
    form(bendsTo('spine', 20), staysStill('chest')),
    camera(84, 16),
  ],
  'dowel-hip-hinge': [dowelHinge, camera(108)],
};
