import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { soleOf } from '../../body/leg';
import { load } from '../../gear/gear';
import { fixedHandles } from '../../gear/handholds';
import { beams, box, disc, onFloor } from '../../gear/shapes';
import { about, LEFT, moved, point } from '../../space';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { camera, feet } from '../../vocabulary/joints';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

const RAIL = point(0, 1, 1).normalize();

/** The platform follows the soles up two rails. */
const legPressSled = load('machine leg press', ({ body, start }) => {
  const platformAt = (posed: Body): Vector3 => moved(soleOf(posed.legs.left).setX(0), RAIL, 0.02);
  const sides = [-1, 1].flatMap((side) => {
    const rail = moved(platformAt(start), point(side * 0.42, -0.2, 0.2));
    const [bottom, top] = [moved(rail, RAIL, -0.55), moved(rail, RAIL, 0.75)];
    const carriage = moved(platformAt(body), point(side * 0.42, -0.1, 0.24));
    return [
      beams(onFloor(bottom), bottom, top, onFloor(top), onFloor(bottom)),
      disc(moved(carriage, LEFT, side * 0.09), LEFT, 0.2, 0.09),
      beams(carriage, moved(platformAt(body), RAIL, 0.05)),
    ];
  });
  return [box(platformAt(body), [0.72, 0.04, 0.5], 'trim', about(LEFT, -135)), ...sides];
});

export const movements: Movements = {
  'machine-leg-press': [
    onBench(32),
    feet({ out: 0.17, up: [1.25, 1.02], forward: [0.63, 0.4], tilt: 135, toeOut: 12 }),
    handsBesideSeat,
    fixedHandles,
    legPressSled,
    form(bendsTo('knee', 90), straightensTo('knee', 30)),
    camera(105, 18),
  ],
};
