import type { Quaternion, Vector3 } from 'three';

export type Side = 'left' | 'right';
export const SIDES: Side[] = ['left', 'right'];
/** Which way along the room's left axis is away from the midline. */
export const OUTWARD = { left: 1, right: -1 };
export const OTHER_SIDE = { left: 'right', right: 'left' } as const;

export function bySide<Item>(make: (side: Side) => Item): Record<Side, Item> {
  return { left: make('left'), right: make('right') };
}

export interface Joint {
  rotation: Quaternion;
  position: Vector3;
}

export interface Trunk {
  hips: Joint;
  /** From the small of the back to the head. */
  spine: Joint[];
  /** Midway between the unshrugged shoulders. */
  chest: Joint;
  /** The middle of the skull. */
  head: Joint;
}

/** Rotations are measured from a limb that hangs straight, with its thumb or toes forward. */
export interface Limb {
  side: Side;
  /** Shoulder or hip. */
  root: Vector3;
  /** Elbow or knee. */
  middle: Vector3;
  /** Wrist or ankle. */
  end: Vector3;
  upper: Quaternion;
  lower: Quaternion;
  /** Hand or foot. */
  tip: Quaternion;
  bend: number;
  /** Posed by angles, sent to a point that moves with the body, or fixed in the room. */
  hold: 'free' | 'carried' | 'fixed';
  /** How far it falls short of where it was sent. */
  shortfall: number;
}

export interface Girdle {
  lift: number;
  protract: number;
  collarbone: Joint;
  blade: Joint;
  shoulder: Vector3;
}

export interface Arm extends Limb {
  girdle: Girdle;
  /** 0 is a flat hand and 1 a fist. */
  curl: number;
}

export interface Leg extends Limb {
  toes: number;
}

/** A solved pose: where every joint is in the room. */
export interface Body {
  trunk: Trunk;
  arms: Record<Side, Arm>;
  legs: Record<Side, Leg>;
}
