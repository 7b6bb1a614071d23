import type { Vector3 } from 'three';
import { SIDES } from '../../body/body';
import type { Body } from '../../body/body';
import { gripOf } from '../../body/hand';
import type { Value } from '../../body/pose';
import { disc, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { DOWN, LEFT, moved, UP } from '../../space';
import { hands } from '../../vocabulary/joints';
import type { Step } from '../../vocabulary/recipe';

// The tall levers that the hands push and pull on an air bike or an elliptical trainer.

const LEVER_OUT_M = 0.3;

export function onSwingHandles(up: number, forward: Value): Step {
  return hands({ from: 'room', out: LEVER_OUT_M, up, forward, thumb: 'up', flare: 20 });
}

export function swingHandleShapes(body: Body, pivot: Vector3): Shape[] {
  const levers = SIDES.flatMap((side) => {
    const grip = gripOf(body.arms[side]);
    const path = [moved(grip, UP, 0.1), moved(grip, DOWN, 0.12), pivot.clone().setX(grip.x)];
    return tube(path, 0.016, 'trim');
  });
  return [...levers, disc(pivot, LEFT, 0.02, LEVER_OUT_M * 2, 'frame')];
}
