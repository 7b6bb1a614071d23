import { Quaternion } from 'three';
import type { Vector3 } from 'three';
import { about, chain, point, turned, UP } from '../space';
import { bySide, OTHER_SIDE } from './body';
import type { Body, Joint, Limb, Side } from './body';

interface Mapping {
  place: (position: Vector3) => Vector3;
  turn: (rotation: Quaternion) => Quaternion;
  sourceOf: (side: Side) => Side;
}

function mapBody({ trunk, arms, legs }: Body, { place, turn, sourceOf }: Mapping): Body {
  const joint = ({ rotation, position }: Joint): Joint => ({
    rotation: turn(rotation),
    position: place(position),
  });
  const limb = <Posed extends Limb>(source: Posed, side: Side): Posed => ({
    ...source,
    side,
    root: place(source.root),
    middle: place(source.middle),
    end: place(source.end),
    upper: turn(source.upper),
    lower: turn(source.lower),
    tip: turn(source.tip),
  });
  return {
    trunk: {
      hips: joint(trunk.hips),
      spine: trunk.spine.map(joint),
      chest: joint(trunk.chest),
      head: joint(trunk.head),
    },
    arms: bySide((side) => {
      const arm = limb(arms[sourceOf(side)], side);
      const { collarbone, blade } = arm.girdle;
      return {
        ...arm,
        girdle: {
          ...arm.girdle,
          collarbone: joint(collarbone),
          blade: joint(blade),
          shoulder: arm.root,
        },
      };
    }),
    legs: bySide((side) => limb(legs[sourceOf(side)], side)),
  };
}

/** Turns the body about the room's zero, then shifts it. */
export function moveBody(body: Body, shift: Vector3, yawDegrees = 0): Body {
  if (yawDegrees === 0 && shift.lengthSq() === 0) return body;
  const heading = about(UP, yawDegrees);
  return mapBody(body, {
    place: (position) => turned(position, heading).add(shift),
    turn: (rotation) => chain(heading, rotation),
    sourceOf: (side) => side,
  });
}

export function mirrorBody(body: Body): Body {
  return mapBody(body, {
    place: (position) => point(-position.x, position.y, position.z),
    turn: (rotation) => new Quaternion(rotation.x, -rotation.y, -rotation.z, rotation.w),
    sourceOf: (side) => OTHER_SIDE[side],
  });
}
