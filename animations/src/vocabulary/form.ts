import { SIDES } from '../body/body';
import type { Body, Side } from '../body/body';
import { landmark } from '../body/landmarks';
import type { Landmark } from '../body/landmarks';
import type { LimitName } from '../checks/limits';
import { degreesBetween, DOWN, towards, turned, UP } from '../space';
import type { FormRule, Step } from './recipe';

const ANGLES = {
  elbow: (body: Body, side: Side) => body.arms[side].bend,
  knee: (body: Body, side: Side) => body.legs[side].bend,
  /** The upper arm from the side of the chest. */
  shoulder: (body: Body, side: Side) =>
    degreesBetween(turned(DOWN, body.arms[side].upper), turned(DOWN, body.trunk.chest.rotation)),
  hip: (body: Body, side: Side) =>
    degreesBetween(turned(DOWN, body.legs[side].upper), turned(DOWN, body.trunk.hips.rotation)),
  /** Bend, twist and side bend together. */
  spine: (body: Body) =>
    (body.trunk.hips.rotation.angleTo(body.trunk.chest.rotation) * 180) / Math.PI,
  /** The trunk from upright. */
  lean: (body: Body) =>
    degreesBetween(towards(landmark(body, 'hips'), landmark(body, 'chest')), UP),
};

type Angle = keyof typeof ANGLES;

function anglesOver(bodies: Body[], angle: Angle, sides = SIDES): number[] {
  return bodies.flatMap((body) => sides.map((side) => ANGLES[angle](body, side)));
}

function travelOf(bodies: Body[], name: Landmark): number {
  return Math.max(
    ...bodies.map((body) => landmark(body, name).distanceTo(landmark(bodies[0], name))),
  );
}

function atLeast(what: string, value: number, least: number): string | undefined {
  return value >= least
    ? undefined
    : `${what} is ${value.toFixed(2)} but should be at least ${least}`;
}

function atMost(what: string, value: number, most: number): string | undefined {
  return value <= most ? undefined : `${what} is ${value.toFixed(2)} but should be at most ${most}`;
}

/** What a coach looks for. It replaces earlier rules, and every exercise needs at least one. */
export function form(...rules: FormRule[]): Step {
  return (movement) => ({ ...movement, rules });
}

/** In some frame, on either side, the angle is at least this. */
export const bendsTo =
  (angle: Angle, degrees: number): FormRule =>
  (bodies) =>
    atLeast(`the largest ${angle} angle`, Math.max(...anglesOver(bodies, angle)), degrees);

/** In some frame the left side's angle is at most this. */
export const straightensTo =
  (angle: Angle, degrees = 25): FormRule =>
  (bodies) =>
    atMost(
      `the smallest ${angle} angle`,
      Math.min(...anglesOver(bodies, angle, ['left'])),
      degrees,
    );

/** In every frame the left side's angle is within this range. */
export function keeps(angle: Angle, least: number, most: number): FormRule {
  return (bodies) => {
    const angles = anglesOver(bodies, angle, ['left']);
    return (
      atLeast(`the smallest ${angle} angle`, Math.min(...angles), least) ??
      atMost(`the largest ${angle} angle`, Math.max(...angles), most)
    );
  };
}

/** In some frame the first landmark is at least `byM` above the second. It may be negative. */
export function getsAbove(first: Landmark, second: Landmark, byM = 0): FormRule {
  return (bodies) =>
    atLeast(
      `the height of ${first} over ${second}`,
      Math.max(...bodies.map((body) => landmark(body, first).y - landmark(body, second).y)),
      byM,
    );
}

export const moves =
  (name: Landmark, metres: number): FormRule =>
  (bodies) =>
    atLeast(`the travel of ${name}`, travelOf(bodies, name), metres);

export const staysStill =
  (name: Landmark, metres = 0.05): FormRule =>
  (bodies) =>
    atMost(`the travel of ${name}`, travelOf(bodies, name), metres);

/** Changes one limit of the automatic checks for a pose that is right as it is. Say why in a comment. */
export function allow(limit: LimitName | 'red', value: number): Step {
  return (movement) => ({ ...movement, allowances: { ...movement.allowances, [limit]: value } });
}

export const FULL_ELBOW_RANGE = form(bendsTo('elbow', 85), straightensTo('elbow'));

export const FULL_PUSH = form(bendsTo('elbow', 90), straightensTo('elbow', 30));
