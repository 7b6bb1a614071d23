import type { Vector3 } from 'three';
import { loopBand } from '../../gear/bands';
import { between, moved, point } from '../../space';
import { handsClasped } from '../../vocabulary/carried-loads';
import { form, keeps, moves } from '../../vocabulary/form';
import { camera, feet, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { phases } from '../../vocabulary/timing';

const FOOT_LIFT_M = 0.07;

/** A quarter squat with each foot at its own place and the hips midway between them. */
function crouchedOn(leftFoot: Vector3, rightFoot: Vector3): Recipe {
  const middle = between(leftFoot, rightFoot);
  return [
    left(feet({ out: leftFoot.x, up: leftFoot.y, forward: leftFoot.z, kneeOut: 8 })),
    right(feet({ out: -rightFoot.x, up: rightFoot.y, forward: rightFoot.z, kneeOut: 8 })),
    pin('hips', { left: middle.x, up: 0.82, forward: middle.z - 0.12 }),
  ];
}

/** The left foot steps by `leftStride` and the right by `rightStride`, and then both step back. */
function bandWalk(widthM: number, leftStride: Vector3, rightStride: Vector3): Recipe {
  const pathOf = (from: Vector3, stride: Vector3): Vector3[] => [
    from,
    moved(from, stride, 0.5).setY(FOOT_LIFT_M),
    moved(from, stride),
  ];
  const leftPath = pathOf(point(widthM / 2, 0, 0), leftStride);
  const [rightStart, ...rightPath] = pathOf(point(-widthM / 2, 0, 0), rightStride);
  return [
    lean({ pitch: 28 }),
    neck({ bend: -14 }),
    handsClasped,
    phases(
      ...leftPath.map((spot) => crouchedOn(spot, rightStart)),
      ...rightPath.map((spot) => crouchedOn(leftPath[2], spot)),
    ),
    form(keeps('knee', 20, 90), moves('hips', 0.3)),
  ];
}

export const movements: Movements = {
  'lateral-band-walk': [
    bandWalk(0.32, point(0.38, 0, 0), point(0.38, 0, 0)),
    loopBand('knees'),
    camera(155),
  ],
  'band-monster-walk': [
    bandWalk(0.4, point(0.1, 0, 0.3), point(-0.1, 0, 0.6)),
    loopBand('ankles'),
    camera(128),
  ],
};
