import { MathUtils } from 'three';
import type { Quaternion, Vector3 } from 'three';
import { between, chain, undo } from '../space';
import { bySide } from './body';
import type { Body, Limb } from './body';
import { gripOf } from './hand';
import { ballOfFoot, hipJoint } from './leg';
import { ARM, bendLimb, LEG, nudgeLimb } from './limb';
import type { LimbBuild } from './limb';
import { poseGirdle, stackTrunk } from './trunk';

const SAME_SPOT_M = 0.01;

/** A parent's rotation in the earlier pose, in the later one, and now. */
type Parents = [from: Quaternion, to: Quaternion, now: Quaternion];

interface Mounting<Posed> {
  build: LimbBuild;
  root: Vector3;
  parents: Parents;
  contactOf: (limb: Posed) => Vector3;
}

function blendJoint(from: Quaternion, to: Quaternion, parents: Parents, share: number): Quaternion {
  return chain(parents[2], chain(undo(parents[0]), from).slerp(chain(undo(parents[1]), to), share));
}

/** A limb placed at both ends travels in a straight line. Any other swings about its joints. */
function blendLimb<Posed extends Limb>(
  from: Posed,
  to: Posed,
  share: number,
  mounting: Mounting<Posed>,
): Posed {
  const { build, root, parents, contactOf } = mounting;
  const upper = blendJoint(from.upper, to.upper, parents, share);
  const segments = bendLimb(build, root, upper, MathUtils.lerp(from.bend, to.bend, share));
  const isFixed = from.hold === 'fixed' && to.hold === 'fixed';
  const tip = isFixed
    ? from.tip.clone().slerp(to.tip, share)
    : blendJoint(from.tip, to.tip, [from.lower, to.lower, segments.lower], share);
  const staysPut = isFixed && contactOf(from).distanceTo(contactOf(to)) < SAME_SPOT_M;
  const swung: Posed = { ...from, ...segments, tip, hold: staysPut ? 'fixed' : 'free' };
  if (from.hold === 'free' || to.hold === 'free') return swung;
  return nudgeLimb(
    build,
    swung,
    between(contactOf(from), contactOf(to), share).sub(contactOf(swung)),
  );
}

/** The body part of the way from one solved pose to another. */
export function blendBodies(from: Body, to: Body, share: number): Body {
  const mix = (read: (body: Body) => number): number => MathUtils.lerp(read(from), read(to), share);
  const trunk = stackTrunk(
    {
      rotation: from.trunk.hips.rotation.clone().slerp(to.trunk.hips.rotation, share),
      position: between(from.trunk.hips.position, to.trunk.hips.position, share),
    },
    from.trunk.spine.map(({ rotation }, index) =>
      rotation.clone().slerp(to.trunk.spine[index].rotation, share),
    ),
  );
  const parents = (joint: 'chest' | 'hips'): Parents => [
    from.trunk[joint].rotation,
    to.trunk[joint].rotation,
    trunk[joint].rotation,
  ];
  const arms = bySide((side) => {
    const girdle = poseGirdle(
      trunk.chest,
      side,
      mix((body) => body.arms[side].girdle.lift),
      mix((body) => body.arms[side].girdle.protract),
    );
    const mounting = {
      build: ARM,
      root: girdle.shoulder,
      parents: parents('chest'),
      contactOf: gripOf,
    };
    return {
      ...blendLimb(from.arms[side], to.arms[side], share, mounting),
      girdle,
      curl: mix((body) => body.arms[side].curl),
    };
  });
  const legs = bySide((side) => {
    const mounting = {
      build: LEG,
      root: hipJoint(trunk.hips, side),
      parents: parents('hips'),
      contactOf: ballOfFoot,
    };
    return {
      ...blendLimb(from.legs[side], to.legs[side], share, mounting),
      toes: mix((body) => body.legs[side].toes),
    };
  });
  return { trunk, arms, legs };
}
