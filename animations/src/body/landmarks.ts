import type { Vector3 } from 'three';
import { between, point, towards } from '../space';
import type { Body, Side } from './body';
import { gripOf } from './hand';
import { ballOfFoot } from './leg';
import { onJoint } from './trunk';

type Locate = (body: Body) => Vector3;

function paired(
  locate: (body: Body, side: Side) => Vector3,
): [left: Locate, right: Locate, midway: Locate] {
  return [
    (body): Vector3 => locate(body, 'left'),
    (body): Vector3 => locate(body, 'right'),
    (body): Vector3 => between(locate(body, 'left'), locate(body, 'right')),
  ];
}

const [leftShoulder, rightShoulder, shoulders] = paired((body, side) => body.arms[side].root);
const [leftElbow, rightElbow, elbows] = paired((body, side) => body.arms[side].middle);
const [leftHand, rightHand, hands] = paired((body, side) => gripOf(body.arms[side]));
const [leftKnee, rightKnee, knees] = paired((body, side) => body.legs[side].middle);
const [leftAnkle, rightAnkle, ankles] = paired((body, side) => body.legs[side].end);
const [leftToes, rightToes, toes] = paired((body, side) => ballOfFoot(body.legs[side]));
const hips: Locate = (body) => body.trunk.hips.position;
const waist: Locate = (body) => onJoint(body.trunk.spine[1], point(0, 0, 0.05));
const chest: Locate = (body) => body.trunk.chest.position;
const head: Locate = (body) => body.trunk.head.position;

const MASS_SHARES: [Locate, number][] = [
  [head, 0.08],
  [chest, 0.2],
  [waist, 0.17],
  [hips, 0.24],
  [elbows, 0.06],
  [hands, 0.03],
  [knees, 0.15],
  [ankles, 0.07],
];

/** The body's centre of mass. */
const weight: Locate = (body) =>
  MASS_SHARES.reduce(
    (sum, [locate, share]) => sum.addScaledVector(locate(body), share),
    point(0, 0, 0),
  );

const LANDMARKS = {
  ...{ head, chest, waist, hips, weight },
  ...{ shoulders, elbows, hands, knees, ankles, toes },
  ...{ leftShoulder, leftElbow, leftHand, leftKnee, leftAnkle, leftToes },
  ...{ rightShoulder, rightElbow, rightHand, rightKnee, rightAnkle, rightToes },
};

/** A point inside the body. A plural is midway between left and right. */
export type Landmark = keyof typeof LANDMARKS;

export function landmark(body: Body, name: Landmark): Vector3 {
  return LANDMARKS[name](body).clone();
}

/** From the right hand to the left. */
export function handLine(body: Body): Vector3 {
  return towards(landmark(body, 'rightHand'), landmark(body, 'leftHand'));
}
