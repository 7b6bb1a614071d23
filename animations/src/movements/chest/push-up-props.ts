import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { load, prop } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { MEDICINE_BALL_RADIUS_M } from '../../gear/hand-weights';
import { box, disc, post, sphere } from '../../gear/shapes';
import { between, DOWN, FORWARD, LEFT, moved, point, UP } from '../../space';

const DOME = { radiusM: 0.3, slices: 8 };

function startingGrips({ start }: View): Vector3[] {
  return SIDES.map((side) => gripOf(start.arms[side]));
}

export const handBlocks = prop('blocks under hands', (view) =>
  startingGrips(view).map((grip) =>
    box(grip.clone().setY(grip.y / 2), [0.18, grip.y, 0.28], 'wood'),
  ),
);

export const handSliders = prop('sliders under hands', ({ body }) =>
  SIDES.map((side) => disc(gripOf(body.arms[side]).setY(0.006), UP, 0.12, 0.012, 'band')),
);

/** Dome down, with the rim of its platform in the hands. */
export const upturnedBalanceTrainer = prop('balance trainer upturned', ({ start }) => {
  const platform = landmark(start, 'hands');
  const thickness = platform.y / DOME.slices;
  const dome = Array.from({ length: DOME.slices }, (_, slice) => {
    const depth = (slice + 0.5) / DOME.slices;
    const radius = (DOME.radiusM - 0.02) * Math.sqrt(1 - depth ** 2);
    return disc(moved(platform, DOWN, depth * platform.y), UP, radius, thickness, 'ball');
  });
  return [disc(platform, UP, DOME.radiusM, 0.03, 'pad'), dome];
});

/** On the floor under the higher hand, and midway while the hands are level. */
export const medicineBallUnderHand = prop('medicine_ball under hand', ({ body }) => {
  const [leftHand, rightHand] = [landmark(body, 'leftHand'), landmark(body, 'rightHand')];
  const leftLead = (leftHand.y - rightHand.y) / (MEDICINE_BALL_RADIUS_M * 2);
  const centre = between(rightHand, leftHand, (1 + leftLead) / 2);
  return [sphere(centre.setY(MEDICINE_BALL_RADIUS_M), MEDICINE_BALL_RADIUS_M, 'pad')];
});

/** Hangs from a racked bar and passes under the hips. */
export const bandUnderHips = load('band under hips', ({ body, start }) => {
  const bar = landmark(start, 'hips').setY(1.15);
  const halves = SIDES.flatMap((side) => {
    const sling = [
      point(OUTWARD[side] * 0.19, 0.04, 0),
      point(OUTWARD[side] * 0.14, 0.04, 0.11),
      point(0, 0.04, 0.13),
    ];
    return [
      bandShapes(bar, ...sling.map((offset) => onJoint(body.trunk.hips, offset))),
      post(moved(bar, LEFT, OUTWARD[side] * 0.62), 0.25, FORWARD),
    ];
  });
  return [disc(bar, LEFT, 0.016, 1.36, 'steel'), ...halves];
});
