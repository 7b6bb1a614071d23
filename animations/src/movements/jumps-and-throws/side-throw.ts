import { thrownBall } from '../../gear/loose-loads';
import { wall } from '../../gear/supports';
import { point } from '../../space';
import { bendsTo, form, moves } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';

/** Side-on to a wall on the right, with the hips and chest each turned `degrees` away from it. */
function coiled(degrees: number): Recipe {
  return [
    feet({ out: 0.32, toeOut: 12, knee: 30 }),
    pin('hips', { left: degrees * 0.003 }),
    lean({ pitch: 10, yaw: degrees }),
    spine({ twist: degrees }),
  ];
}
const uncoiled: Recipe = [
  coiled(-42),
  left(adjustLegs({ out: 0.44, toeOut: -40, heel: 35, forward: 0.03 })),
];

/** Winds up with the hands in `held`, then turns to the wall and lets go in `released`. */
function sideThrow(held: Recipe, released: Recipe, followThrough: Recipe = []): Recipe {
  return [
    phases(
      [coiled(10), held],
      [coiled(28), neck({ twist: -40 }), held],
      [coiled(-10), held],
      [uncoiled, released],
      [uncoiled, released, followThrough],
    ),
    thrownBall(3 / 4, point(-0.55, 0.08, 0)),
    wall('right', 'feet', 1.1),
    oneWay,
    form(bendsTo('spine', 35), moves('hands', 0.7)),
    camera(14),
  ];
}

const ballAtHip = hands({ from: 'chest', left: 0.1, up: -0.4, forward: 0.34, flare: 40 });
const slung = hands({ from: 'chest', up: -0.16, reachForward: 1 });
const ballAtShoulder = hands({ from: 'chest', left: 0.14, up: 0.03, forward: 0.27, flare: 65 });
const punched = hands({ from: 'chest', up: 0.1, reachForward: 1 });

const leadArmPulledBack: Recipe = [
  spine({ twist: -60 }),
  right(hands({ from: 'chest', left: -0.14, up: -0.18, forward: 0.2 })),
  left(adjustArms({ left: 0.15, protract: 16 })),
];

export const movements: Movements = {
  'medicine-ball-rotational-throw': sideThrow(ballAtHip, slung),
  'medicine-ball-shot-put-throw': sideThrow(ballAtShoulder, punched, leadArmPulledBack),
};
