import type { Region } from '../figure/regions';
import type { Side } from './body';
import type { Landmark } from './landmarks';

// Lengths are metres and angles degrees. A field that is left out is zero unless it says otherwise.

/** A constant, or keyframes spread evenly over the movement: `[start, end]`, `[start, middle, end]`... */
export type Value = number | number[];

/** `out` is away from the midline, so one offset serves both sides. */
export interface Offset<Amount = Value> {
  out?: Amount;
  up?: Amount;
  forward?: Amount;
}

export interface Place<Amount = Value> {
  left?: Amount;
  up?: Amount;
  forward?: Amount;
}

export type Direction<Amount = Value> =
  'in' | 'out' | 'up' | 'down' | 'forward' | 'back' | Offset<Amount>;

interface ArmStyle<Amount> {
  /** Forearm twist: 0 is a hammer grip, 85 overhand, -85 underhand. */
  turn?: Amount;
  /** In place of `turn`: exactly where the thumb end of a handle points. */
  thumb?: Direction<Amount>;
  /** In place of `turn`: the palm faces this way as nearly as it can, or exactly with `fingers`. */
  palm?: Direction<Amount>;
  fingers?: Direction<Amount>;
  /** Positive curls the hand towards the palm. */
  wrist?: Amount;
  /** A fist, which also holds a handle, unless given. As a number, 0 is flat and 1 a fist. */
  hand?: 'fist' | 'relaxed' | 'flat' | Amount;
  /** Lifts the shoulder, up to about 25. */
  shrug?: Amount;
  /** Rolls the shoulder forward, up to about 20. Negative squeezes the shoulder blades. */
  protract?: Amount;
  /** The hand keeps the spot in the room that it has at the start. */
  stay?: boolean;
}

export interface ArmAngles<Amount = Value> extends ArmStyle<Amount> {
  /** 0 by the side, 90 level, 180 overhead. Negative goes behind. */
  raise?: Amount;
  /** Which way it rises: 0 forward, 90 sideways, negative across the body. */
  plane?: Amount;
  /** 0 is straight. The forearm folds forward from a hanging arm. */
  elbow?: Amount;
  /** Turns the upper arm outwards. With `raise: 90, plane: 90`, 90 points a bent forearm up. */
  rotate?: Amount;
  /** Swings the whole arm until the hand is this far from the midline. */
  out?: Amount;
  /** Measures `raise` and directions from the room's vertical, however the trunk leans. */
  plumb?: boolean;
}

/** Where the handle in the hand is. A point out of reach gives a straight arm aimed at it. */
export interface HandPlace<Amount = Value> extends ArmStyle<Amount>, Offset<Amount> {
  /**
   * What the point and the directions are measured from.
   * - `shoulders` (the default): midway between them, with the room's up and forward.
   * - `chest`: the same spot, but up and forward lean and twist with the trunk.
   * - `hips`, `head`: their centres, leaning with them.
   * - `knee`, `ankle`: that joint on the same side, with the room's axes.
   * - `room`: the floor at zero. The hand must get there.
   */
  from?: 'shoulders' | 'chest' | 'hips' | 'head' | 'knee' | 'ankle' | 'room';
  /** Shifts both hands the same way, where `out` mirrors them. */
  left?: Amount;
  /** In place of `up`: a share of the reach that is left, 1 locked out above and -1 below. */
  reachUp?: Amount;
  /** In place of `forward`, likewise. */
  reachForward?: Amount;
  /** In place of `forward`: keeps the hand over this spot of the floor. Mid-foot is 0.07. */
  over?: Amount;
  /** Pushes the hand forward to keep at least this gap in front of the legs. */
  clearLegs?: Amount;
  /** 0 tucks the elbow in, 90 points it out, more lifts it. 30 unless given. */
  flare?: Amount;
  /** In place of `flare`, in the chest's axes. Steadier when the hand is near the shoulder. */
  elbowToward?: Direction<Amount>;
}

export interface LegAngles<Amount = Value> {
  /** Lifts the thigh forward from the line of the trunk. Negative goes behind. */
  hip?: Amount;
  /** Takes the thigh out to the side. Negative crosses the midline. */
  spread?: Amount;
  /** Turns the knee and toes outwards. */
  rotate?: Amount;
  knee?: Amount;
  /** Positive points the foot, negative pulls it up. */
  ankle?: Amount;
  /** Bends the toes back, as in a plank. */
  toes?: Amount;
  /** Measures `hip` from the room's vertical, however the trunk leans. */
  plumb?: boolean;
  /** The ball of the foot keeps the spot in the room that it has at the start. */
  stay?: boolean;
}

/** Where the sole is, under the ankle of a flat foot. */
export interface FootPlace<Amount = Value> extends Offset<Amount> {
  /** `room` (the default) plants the foot. `hips` carries it along, with the room's axes. */
  from?: 'room' | 'hips';
  /** The hips sink until this knee is bent so far, unless something else sets their height. */
  knee?: Amount;
  toeOut?: Amount;
  /** Lifts the heel, with the ball of the foot and the toes staying down. */
  heel?: Amount;
  /** Lifts the toes about the heel: 90 is a sole against a wall ahead, -150 laces down. */
  tilt?: Amount;
  /** Swings the knee outside the line of the toes. */
  kneeOut?: Amount;
}

export type ArmPose<Amount = Value> = { by: 'angles' | 'place' } & ArmAngles<Amount> &
  HandPlace<Amount>;
export type LegPose<Amount = Value> = { by: 'angles' | 'place' } & LegAngles<Amount> &
  FootPlace<Amount>;

/** How the pelvis is turned. Everything above it follows. */
export interface Lean<Amount = Value> {
  /** 90 is face down with the head forward, -90 face up with the head behind, 180 upside down. */
  pitch?: Amount;
  /** Tips to the left. */
  roll?: Amount;
  /** Turns to the left about the room's vertical. */
  yaw?: Amount;
  /** Turns to the left about the body's own length. `pitch: 90, spin: 90` lies on the right side. */
  spin?: Amount;
}

export interface Curve<Amount = Value> {
  /** Positive rounds forward, negative arches. */
  bend?: Amount;
  /** To the left. */
  twist?: Amount;
  /** To the left. */
  side?: Amount;
}

export interface Contact<Amount = Value> {
  region: Region;
  height: Amount;
}

export interface Pose<Amount = Value> {
  lean: Lean<Amount>;
  spine: Curve<Amount>;
  neck: Curve<Amount>;
  arms: Record<Side, ArmPose<Amount>>;
  legs: Record<Side, LegPose<Amount>>;
  pin: Place<Amount> & { landmark: Landmark };
  contacts: Contact<Amount>[];
  /** Extra pitch, added once the contacts have been found. */
  tip: Amount;
  travel: Place<Amount> & { yaw?: Amount };
}

/** What a load that both hands share asks of them. */
export interface SharedGrip {
  width?: number;
  /** The thumbs line up along it. */
  isBar?: boolean;
  /** The palms face each other. */
  isClasped?: boolean;
  /** It can only move up and down. */
  isOnRails?: boolean;
  hand?: ArmPose['hand'];
}
