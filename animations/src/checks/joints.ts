import { Line3 } from 'three';
import { OTHER_SIDE, SIDES } from '../body/body';
import type { Body, Side } from '../body/body';
import { knucklesOf, twistBetween } from '../body/hand';
import { boneOf } from '../gear/segments';
import type { Bone, Segment } from '../gear/segments';
import { between, degreesBetween, DOWN, FORWARD, turned } from '../space';
import { lengthMeasure } from './limits';
import type { Measure } from './limits';

/** Segments that could pass through each other. The second is on the other side of the body. */
const CROSSINGS: [Segment, Segment][] = [
  ['shin', 'shin'],
  ['shin', 'thigh'],
  ['forearm', 'trunk'],
  ['forearm', 'head'],
  ['forearm', 'thigh'],
];

function overlapOf(first: Bone, second: Bone): number {
  // A segment's radius is that of its middle, so its narrower ends are left out.
  const [firstCore, secondCore] = [first, second].map(
    ({ joint, end }) => new Line3(between(joint, end, 0.2), between(joint, end, 0.9)),
  );
  return first.radius + second.radius - Math.sqrt(firstCore.distanceSqToLine3(secondCore));
}

function overlaps(body: Body, side: Side): Measure[] {
  const measure = (first: Segment, second: Segment, secondSide: Side): Measure =>
    lengthMeasure(
      'overlap',
      overlapOf(boneOf(body, first, side), boneOf(body, second, secondSide)),
      `${side} ${first} inside the ${second}`,
    );
  return [
    ...CROSSINGS.map(([first, second]) => measure(first, second, OTHER_SIDE[side])),
    measure('forearm', 'thigh', side),
  ];
}

export function measureJoints(body: Body): Measure[] {
  return SIDES.flatMap((side): Measure[] => {
    const [arm, leg] = [body.arms[side], body.legs[side]];
    const isFlat = arm.curl < 1;
    return [
      { limit: 'elbow', value: arm.bend, what: `${side} elbow bend` },
      { limit: 'knee', value: leg.bend, what: `${side} knee bend` },
      {
        limit: 'ankle',
        value: degreesBetween(turned(FORWARD, leg.tip), turned(DOWN, leg.lower)) - 90,
        what: `${side} ankle bend`,
      },
      {
        limit: 'twist',
        value: Math.abs(twistBetween(arm.lower, arm.tip)),
        what: `${side} forearm twist`,
      },
      {
        limit: isFlat ? 'flatWrist' : 'wrist',
        value: degreesBetween(knucklesOf(arm), turned(DOWN, arm.lower)),
        what: `${side} wrist bend`,
      },
      lengthMeasure(
        'reach',
        arm.hold === 'fixed' ? arm.shortfall : 0,
        `${side} hand short of its place`,
      ),
      lengthMeasure(
        'reach',
        leg.hold === 'fixed' ? leg.shortfall : 0,
        `${side} foot short of its place`,
      ),
      ...overlaps(body, side),
    ];
  });
}
