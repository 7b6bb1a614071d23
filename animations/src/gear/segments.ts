import type { Quaternion, Vector3 } from 'three';
import { OUTWARD } from '../body/body';
import type { Body, Side } from '../body/body';
import { landmark } from '../body/landmarks';
import { BACK, between, FORWARD, moved, point, turned } from '../space';
import type { View } from './gear';

const RADII_M = {
  upperArm: 0.055,
  forearm: 0.038,
  thigh: 0.082,
  shin: 0.045,
  trunk: 0.13,
  head: 0.095,
};

export type Segment = keyof typeof RADII_M;
/** As when standing with the thumbs and toes forward. */
export type Face = 'front' | 'back' | 'outer' | 'inner';

export interface Bone {
  /** The joint that it turns about. */
  joint: Vector3;
  end: Vector3;
  rotation: Quaternion;
  radius: number;
}

export function boneOf(body: Body, segment: Segment, side: Side): Bone {
  const radius = RADII_M[segment];
  if (segment === 'trunk') {
    return {
      joint: landmark(body, 'hips'),
      end: landmark(body, 'chest'),
      rotation: body.trunk.chest.rotation,
      radius,
    };
  }
  if (segment === 'head') {
    return {
      joint: landmark(body, 'chest'),
      end: landmark(body, 'head'),
      rotation: body.trunk.head.rotation,
      radius,
    };
  }
  const limb = isOnLeg(segment) ? body.legs[side] : body.arms[side];
  return segment === 'thigh' || segment === 'upperArm'
    ? { joint: limb.root, end: limb.middle, rotation: limb.upper, radius }
    : { joint: limb.middle, end: limb.end, rotation: limb.lower, radius };
}

function isOnLeg(segment: Segment): boolean {
  return segment === 'thigh' || segment === 'shin';
}

export function workingSides(view: View, segment: Segment): Side[] {
  if (segment === 'trunk' || segment === 'head') return ['left'];
  return isOnLeg(segment) ? view.workingLegs : view.workingArms;
}

export function facing(bone: Bone, face: Face, side: Side): Vector3 {
  const directions = {
    front: FORWARD,
    back: BACK,
    outer: point(OUTWARD[side], 0, 0),
    inner: point(-OUTWARD[side], 0, 0),
  };
  return turned(directions[face], bone.rotation);
}

export interface SkinSpot {
  segment: Segment;
  face: Face;
  /** From 0 at the joint that the segment turns about to 1 at its far end. */
  along: number;
}

/** A point `gapM` off the skin. */
export function offSkin(
  body: Body,
  { segment, face, along }: SkinSpot,
  side: Side,
  gapM: number,
): Vector3 {
  const bone = boneOf(body, segment, side);
  return moved(between(bone.joint, bone.end, along), facing(bone, face, side), bone.radius + gapM);
}
