import type { Vector3 } from 'three';
import { landmark } from '../body/landmarks';
import type { Landmark } from '../body/landmarks';
import { soleOf } from '../body/leg';
import { lowest } from '../figure/regions';
import { moved, point, turned, UP } from '../space';
import { adjustLegs } from '../vocabulary/joints';
import type { Recipe, Step } from '../vocabulary/recipe';
import { prop } from './gear';
import { box, disc } from './shapes';

export const LOW_STEP_M = 0.1;

/** A wooden step standing on the floor. `top` is the middle of its upper face. */
export function woodenStep(top: Vector3, widthM = 0.55, depthM = 0.42): Step {
  return prop('step', () => [box(top.clone().setY(top.y / 2), [widthM, top.y, depthM], 'wood')]);
}

/** Both feet on one platform. */
export function onPlatform(heightM = LOW_STEP_M): Recipe {
  return [adjustLegs({ up: heightM }), woodenStep(point(0, heightM, 0.08), 0.6)];
}

/** Each foot on its own step, `outM` from the midline. */
export function onTwoSteps(outM: number, heightM = LOW_STEP_M): Recipe {
  return [
    adjustLegs({ up: heightM }),
    [outM, -outM].map((across) => woodenStep(point(across, heightM, 0.06), 0.34)),
  ];
}

/** A sloping board under each working heel, which the pose has already lifted. */
export const heelWedges = prop('wedges', ({ start, workingLegs }) =>
  workingLegs.flatMap((side) => {
    const leg = start.legs[side];
    const base = lowest(start, `${side}Foot`);
    const underSole = (forwardM: number): Vector3 =>
      moved(soleOf(leg), turned(point(0, -0.014, forwardM), leg.tip));
    const rear = underSole(-0.14);
    return [
      box(underSole(-0.06), [0.2, 0.024, 0.24], 'wood', leg.tip),
      box(rear.clone().setY((base + rear.y) / 2), [0.19, rear.y - base, 0.07], 'wood'),
    ];
  }),
);

export const heelsOnWedges: Recipe = [adjustLegs({ out: 0.13, toeOut: 10, heel: 20 }), heelWedges];

/** A disc that follows a landmark along the floor. */
export function sliderUnder(name: Landmark): Step {
  return prop(`slider under ${name}`, ({ body }) => [
    disc(landmark(body, name).setY(0.004), UP, 0.11, 0.012, 'band'),
  ]);
}
