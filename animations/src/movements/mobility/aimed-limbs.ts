import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { bySide } from '../../body/body';
import type { Body, Side } from '../../body/body';
import { directionIn } from '../../body/hand';
import { poseAt } from '../../body/keyframes';
import { landmark } from '../../body/landmarks';
import type { Landmark } from '../../body/landmarks';
import type { ArmPose, Direction, HandPlace } from '../../body/pose';
import { settle } from '../../body/settle';
import { offSkin } from '../../gear/segments';
import type { Face, Segment } from '../../gear/segments';
import { about, chain, degreesBetween, FORWARD, LEFT, turned, undo, UNTURNED } from '../../space';
import { legs } from '../../vocabulary/joints';
import { changePose } from '../../vocabulary/recipe';
import type { Step } from '../../vocabulary/recipe';

// Stretches fold the body onto itself, which is easier to give by targets than by joint angles.

const KEYFRAME_MOMENTS = [0, 0.25, 0.5, 0.75, 1];

type Spot = Landmark | ((body: Body) => Vector3);

/** A spot just off the skin of a limb, `along` it from 0 to 1. */
export function onSkin(side: Side, segment: Segment, face: Face, along: number): Spot {
  return (body) => offSkin(body, { segment, face, along }, side, 0.01);
}

/** The hands follow a spot on the body as it is posed so far. `place` shifts them in the room. */
export function handsOn(spot: Spot, place: HandPlace<number> = {}): Step {
  return changePose((pose) => {
    const path = KEYFRAME_MOMENTS.map((progress) => {
      const body = settle(poseAt(pose, progress));
      return typeof spot === 'string' ? landmark(body, spot) : spot(body);
    });
    const arm: ArmPose = {
      hand: 'relaxed',
      ...place,
      by: 'place',
      from: 'room',
      left: path.map(({ x }) => x + (place.left ?? 0)),
      up: path.map(({ y }) => y + (place.up ?? 0)),
      forward: path.map(({ z }) => z + (place.forward ?? 0)),
    };
    return { arms: bySide(() => arm) };
  });
}

/** Poses the legs by the way that the thigh and the shin point in the room. */
export function legsPointing(thigh: Direction<number>, shin: Direction<number>, ankle = 15): Step {
  const [upper, lower] = [thigh, shin].map((direction) => directionIn(UNTURNED, direction, 'left'));
  const hip = MathUtils.radToDeg(Math.atan2(upper.z, -upper.y));
  const spread = MathUtils.radToDeg(Math.asin(upper.x));
  const fold = turned(lower, undo(chain(about(LEFT, -hip), about(FORWARD, spread))));
  const rotate = MathUtils.radToDeg(Math.atan2(-fold.x, -fold.z));
  return legs({ plumb: true, hip, spread, rotate, knee: degreesBetween(upper, lower), ankle });
}
