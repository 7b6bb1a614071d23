import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { weightStack } from '../../gear/cables';
import { load, loadedArms, prop } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { offSkin } from '../../gear/segments';
import { beams, box, disc, rod } from '../../gear/shapes';
import { BACK, LEFT, moved, point, turned, UP } from '../../space';
import { chestFly } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/bench-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const HUB_ABOVE_SHOULDERS_M = 0.52;

/** Over a shoulder, on an axle that runs parallel to the backrest. */
function hubOver({ start }: View, out: number): Vector3 {
  return onJoint(start.trunk.chest, point(out, HUB_ABOVE_SHOULDERS_M, 0));
}

/** Two arms hang from a gantry and swing about the shoulders, at any angle of backrest. */
const flyMachine = load('machine fly', (view) => {
  const axle = turned(UP, view.start.trunk.chest.rotation);
  const levers = loadedArms(view).flatMap((arm) => {
    const hub = hubOver(view, OUTWARD[arm.side] * 0.2);
    const corner = moved(gripOf(arm), axle, moved(hub, gripOf(arm), -1).dot(axle));
    return [
      disc(gripOf(arm), thumbOf(arm), 0.017, 0.15),
      rod(gripOf(arm), corner, 0.016),
      beams(corner, hub, hubOver(view, 0)),
      disc(hub, axle, 0.08, 0.07, 'trim'),
    ];
  });
  const column = moved(hubOver(view, 0), BACK, 0.45);
  const lift = landmark(view.body, 'leftHand').distanceTo(landmark(view.start, 'leftHand')) * 0.4;
  return [...levers, beams(hubOver(view, 0), column), weightStack(column, LEFT, lift)];
});

const forearmPads = prop('forearm pads', ({ body }) =>
  SIDES.flatMap((side) => {
    const centre = offSkin(body, { segment: 'forearm', face: 'inner', along: 0.45 }, side, 0.015);
    const arm = body.arms[side];
    return [box(centre, [0.05, 0.28, 0.13], 'pad', arm.lower), rod(centre, gripOf(arm), 0.01)];
  }),
);

const pecDeck: Recipe = [
  arms({ raise: 76, plane: [90, -10], rotate: [90, -10], elbow: 98, protract: [-10, 10] }),
  form(keeps('elbow', 80, 105), moves('leftElbow', 0.35)),
  forearmPads,
];

export const movements: Movements = {
  'machine-chest-fly': [
    onBench(85),
    chestFly,
    adjustArms({ raise: [78, 72] }),
    flyMachine,
    camera(26),
  ],
  'pec-deck': [onBench(85), pecDeck, flyMachine, camera(24)],
  'incline-machine-fly': [onBench(45), chestFly, flyMachine, camera(30, 18)],
};
