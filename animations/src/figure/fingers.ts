import type { Quaternion, Vector3 } from 'three';
import { bySide, OUTWARD } from '../body/body';
import type { Side } from '../body/body';
import { remember } from '../remember';
import {
  about,
  aimed,
  between,
  chain,
  DOWN,
  FORWARD,
  moved,
  point,
  swing,
  towards,
  turned,
  undo,
} from '../space';
import { jointOf } from './bake/read-mesh';
import { figure } from './figure';
import { REST_ARMS, REST_JOINTS, sided } from './rest-pose';

export interface PosedBone {
  name: string;
  rotation: Quaternion;
  position: Vector3;
}

const FIST_DEGREES = [52, 132, 190];
/** The left thumb's three bones, for a hand that hangs with its thumb forward. */
const FIST_THUMB = [point(-0.65, -0.55, 0.45), point(-0.7, -0.7, -0.1), point(-0.1, -0.7, -0.7)];
const FLAT_THUMB = point(0.08, -0.65, 0.7);
const CURL_STEPS = 10;

function boneRotation(
  side: Side,
  finger: number,
  segment: number,
  resting: Vector3,
  curl: number,
): Quaternion {
  const hand = REST_ARMS[side].tip;
  if (finger === 1) {
    const direction = between(FLAT_THUMB, FIST_THUMB[segment], Math.sqrt(curl));
    direction.x *= OUTWARD[side];
    return swing(resting, turned(direction.normalize(), hand));
  }
  const knuckleLine = turned(FORWARD, hand);
  const curled = chain(hand, about(FORWARD, -OUTWARD[side] * FIST_DEGREES[segment] * curl));
  return chain(aimed(turned(DOWN, curled), knuckleLine), undo(aimed(resting, knuckleLine)));
}

function curlFinger(side: Side, finger: number, curl: number): PosedBone[] {
  const names = [1, 2, 3].map((segment) => sided(`finger${[finger, segment].join('-')}`, side));
  let next = REST_JOINTS[names[0]];
  return names.map((name, segment) => {
    const tail = jointOf(figure, name, 'tail');
    const rotation = boneRotation(side, finger, segment, towards(REST_JOINTS[name], tail), curl);
    const position = next;
    next = moved(position, turned(tail.sub(REST_JOINTS[name]), rotation));
    return { name, rotation, position };
  });
}

const curledHands = bySide(() => new Map<number, PosedBone[]>());

/** The finger bones of the resting hand, from flat (0) to closed round a handle (1). */
export function curledFingers(side: Side, curl: number): PosedBone[] {
  const step = Math.round(curl * CURL_STEPS);
  return remember(curledHands[side], step, () =>
    [1, 2, 3, 4, 5].flatMap((finger) => curlFinger(side, finger, step / CURL_STEPS)),
  );
}
