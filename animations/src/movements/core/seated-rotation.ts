import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { lightBarbell } from '../../gear/bars';
import { weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import { ROLLER_RADIUS_M } from '../../gear/machines';
import { offSkin } from '../../gear/segments';
import { beams, disc, onFloor, rod, tube } from '../../gear/shapes';
import { DOWN, LEFT, moved, point, UP } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { bendsTo, form, staysStill } from '../../vocabulary/form';
import { barOnBack } from '../../vocabulary/holds';
import { camera, hands, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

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
  'seated-barbell-twist': [seatedTurn, stance(0.6, 20), barOnBack, lightBarbell, camera(10, 14)],
};
