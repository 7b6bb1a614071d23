import type { Vector3 } from 'three';
import { onJoint } from '../../body/trunk';
import { bandUnderFeet } from '../../gear/bands';
import { PAD_THICKNESS_M } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { station } from '../../gear/gear';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { ROLLER_RADIUS_M } from '../../gear/machines';
import { beams, box, disc, onFloor, post } from '../../gear/shapes';
import { DOWN, LEFT, moved, point } from '../../space';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import { handsBehindHead, hangingPlumb } from '../../vocabulary/holds';
import { adjustArms, camera, lean, legs, pin, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { handsBesideHead } from './lying-parts';

/** The load is in the right hand, so the left of the waist lifts it. */
const sideBend: Recipe = [
  left(handsBehindHead),
  right(hangingPlumb, adjustArms({ raise: [13, 4] })),
  loadIn('right'),
  spine({ side: [6, -36] }),
  pin('hips', { left: [0, 0.04], forward: 0.03 }),
  form(bendsTo('spine', 30), staysStill('hips'), moves('rightHand', 0.15)),
  camera(8, 6),
];

const sideOnExtensionBench = station('back extension bench', ({ start }) => {
  const { rotation } = start.trunk.hips;
  const besideHip = (depth: number): Vector3 => onJoint(start.trunk.hips, point(-depth, -0.12, 0));
  const footPlate = onJoint(start.trunk.hips, point(0, -0.975, 0.05));
  const ankleRoller = onJoint(start.trunk.hips, point(0.13, -0.78, 0));
  return [
    box(besideHip(0.21), [PAD_THICKNESS_M, 0.3, 0.42], 'pad', rotation),
    box(footPlate, [0.34, 0.025, 0.6], 'trim', rotation),
    disc(ankleRoller, LEFT, ROLLER_RADIUS_M, 0.5, 'pad'),
    beams(ankleRoller.clone().setX(-0.27), footPlate.clone().setX(-0.27)),
    beams(besideHip(0.27), onJoint(start.trunk.hips, point(-0.2, -1, 0))),
    post(besideHip(0.27), 0.28),
    post(moved(footPlate, DOWN, 0.06), 0.28),
    beams(onFloor(besideHip(0.27)), onFloor(footPlate).setX(0)),
  ];
});

const benchSideBend: Recipe = [
  lean({ pitch: 48, spin: 90 }),
  pin('hips', { up: 0.88 }),
  left(legs({ hip: -7, spread: -5, ankle: -7 })),
  right(legs({ hip: 7, spread: -8, ankle: 7 })),
  handsBesideHead,
  spine({ side: [8, -42] }),
  sideOnExtensionBench,
  form(bendsTo('spine', 35), staysStill('hips')),
  camera(80, 10),
];

export const movements: Movements = {
  'dumbbell-side-bend': [sideBend, dumbbells],
  'cable-side-bend': [sideBend, right(adjustArms({ raise: [20, 16] })), cable('right', 'low')],
  'kettlebell-side-bend': [sideBend, kettlebells],
  'band-side-bend': [sideBend, stance(0.4), bandUnderFeet],
  '45-degree-side-bend': benchSideBend,
};
