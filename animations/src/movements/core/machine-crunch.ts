import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import type { Body } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { lowest } from '../../figure/regions';
import { PAD_THICKNESS_M } from '../../gear/benches';
import { weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import { offSkin } from '../../gear/segments';
import { beams, box, disc, onFloor, post, rod, tube } from '../../gear/shapes';
import { roller } from '../../gear/supports';
import { BACK, FORWARD, LEFT, moved, point, UP } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import { arms, camera, hands, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

export const roundingDown: Recipe = [
  spine({ bend: [-4, 58] }),
  neck({ bend: [0, 10] }),
  form(bendsTo('spine', 45), staysStill('hips', 0.1)),
];

/** Its yoke carries the back pad and handles, and turns about a hub in line with the waist. */
const crunchMachine = load('machine crunch', ({ body, start, progress }) => {
  const onChest = (sideways: number, up: number, forward: number): Vector3 =>
    onJoint(body.trunk.chest, point(sideways, up, forward));
  const hub = landmark(start, 'waist').setX(-0.36);
  const handles = SIDES.flatMap((side) => {
    const arm = body.arms[side];
    const [bottom, top] = [-0.07, 0.08].map((along) => moved(gripOf(arm), thumbOf(arm), along));
    return tube(
      [
        bottom,
        top,
        onChest(OUTWARD[side] * 0.2, 0.3, -0.2),
        onChest(OUTWARD[side] * 0.2, -0.05, -0.2),
      ],
      0.016,
      'trim',
    );
  });
  return [
    handles,
    box(onChest(0, -0.04, -0.145), [0.32, 0.28, PAD_THICKNESS_M], 'pad', body.trunk.chest.rotation),
    beams(onChest(0.2, -0.05, -0.2), onChest(hub.x, -0.05, -0.2), hub),
    disc(hub, LEFT, 0.08, 0.07, 'trim'),
    post(hub, 0.3, FORWARD),
    weightStack(point(-0.55, 1.35, hub.z), FORWARD, progress * 0.22),
    beams(onFloor(point(-0.55, 0, 0)), onFloor(point(0, 0, 0)), onFloor(point(0, 0, 0.55))),
  ];
});

const machineCrunch: Recipe = [
  seated,
  pin('hips', { up: 0.66 }),
  legs({ plumb: true, hip: 88, knee: 88, spread: 3 }),
  roller('shin', 'front'),
  lean({ pitch: [-6, 4] }),
  roundingDown,
  hands({
    from: 'chest',
    out: 0.21,
    up: 0.26,
    forward: 0.16,
    palm: 'in',
    elbowToward: { out: 0.15, up: -0.6, forward: 1 },
  }),
  crunchMachine,
  camera(58, 10),
];

const underKnees = (body: Body): Vector3 =>
  offSkin(body, { segment: 'shin', face: 'front', along: 0.35 }, 'left', 0.03).setX(0);

/** The carriage runs on a track that follows the shins. */
const abCoaster = load('machine ab coaster', ({ body, start, bodies }) => {
  const track = bodies.map((each) =>
    offSkin(each, { segment: 'shin', face: 'front', along: 0.35 }, 'left', 0.16).setX(0),
  );
  const [rear, front] = [
    moved(track[0], BACK, 0.2),
    moved(track[track.length - 1], point(0, 0.12, 0.2)),
  ];
  const restHeight = lowest(start, 'forearms') - 0.025;
  const column = landmark(start, 'hands').setY(restHeight - 0.05);
  const armRests = SIDES.flatMap((side) => {
    const grip = gripOf(start.arms[side]);
    const corner = column.clone().setX(grip.x);
    return [
      box(point(grip.x, restHeight, grip.z - 0.25), [0.13, PAD_THICKNESS_M, 0.3], 'pad'),
      rod(corner, moved(grip, UP, 0.08), 0.016, 'iron'),
      ...beams(column, corner, moved(corner, BACK, 0.3)),
    ];
  });
  return [
    box(underKnees(body), [0.38, 0.4, PAD_THICKNESS_M], 'pad', body.legs.left.lower),
    rod(underKnees(body), track[bodies.indexOf(body)], 0.04, 'trim'),
    tube([rear, ...track, front, column], 0.028, 'frame'),
    armRests,
    post(rear, 0.28),
    post(front, 0.28),
  ];
});

const coasting: Recipe = [
  pin('chest', { up: 1.36 }),
  arms({ plumb: true, raise: 24, plane: 25, elbow: 68 }),
  lean({ pitch: [32, -8] }),
  spine({ bend: [0, 44] }),
  neck({ bend: -14 }),
  legs({ plumb: true, hip: [2, 72], knee: [96, 132], ankle: 40 }),
  abCoaster,
  form(bendsTo('spine', 35), moves('knees', 0.45), staysStill('elbows')),
  camera(46, 0),
];

export const movements: Movements = {
  'machine-crunch': machineCrunch,
  'ab-coaster': coasting,
};
