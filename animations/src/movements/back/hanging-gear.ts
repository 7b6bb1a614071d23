import { OUTWARD, SIDES } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { onJoint } from '../../body/trunk';
import { stirrup } from '../../gear/attachments';
import { bandShapes } from '../../gear/bands';
import { PAD_THICKNESS_M } from '../../gear/benches';
import { weightStack } from '../../gear/cables';
import { load, station } from '../../gear/gear';
import { hungBarShapes } from '../../gear/hanging-bars';
import { beams, box, onFloor, sphere, tube } from '../../gear/shapes';
import { FORWARD, LEFT, moved, point, UP } from '../../space';

const ASSIST_COLUMN_AHEAD_M = 0.6;

export const lengthwiseBar = station('lengthwise bar', ({ start }) =>
  hungBarShapes(landmark(start, 'hands'), FORWARD),
);

export const vHandleOverBar = station('v-handle over a bar', ({ body, start }) => {
  const hook = moved(landmark(start, 'hands'), UP, 0.14);
  return [hungBarShapes(hook), ...SIDES.map((side) => stirrup(body.arms[side], hook))];
});

/** Looped over the middle of the bar and under the left foot. */
export const assistBand = load('band from the bar', ({ body, start }) => {
  const knot = landmark(start, 'hands');
  const edges = [-0.06, 0.06].map((across) => moved(soleOf(body.legs.left), LEFT, across));
  const { head, chest, hips } = body.trunk;
  const downTheFront = [
    onJoint(head, point(0.04, 0, 0.14)),
    onJoint(chest, point(0.04, -0.1, 0.17)),
    onJoint(hips, point(0.04, 0.08, 0.18)),
  ].filter((spot) => spot.y < knot.y);
  return [
    ...edges.map((edge) => bandShapes(knot, ...downTheFront, edge, soleOf(body.legs.left))),
    sphere(knot, 0.035, 'band'),
  ];
});

/** The knee pad rides up the tower with the lifter as the counterweight sinks. */
export const assistedPullUpMachine = station('machine assisted pull-up', ({ body, start, end }) => {
  const pad = landmark(body, 'knees').add(point(0, -0.085, -0.12));
  const top = point(0, landmark(start, 'hands').y, ASSIST_COLUMN_AHEAD_M);
  const carriage = point(0, pad.y - 0.06, top.z - 0.09);
  const handles = SIDES.map((side) => {
    const arm = start.arms[side];
    const [inner, outer] = [0.08, -0.08].map((along) => moved(gripOf(arm), thumbOf(arm), along));
    return tube([inner, outer, top.clone().setX(OUTWARD[side] * 0.19)], 0.017, 'trim');
  });
  return [
    box(pad, [0.44, PAD_THICKNESS_M, 0.4], 'pad'),
    beams(pad.clone().setY(carriage.y), carriage),
    beams(moved(carriage, LEFT, -0.19), moved(carriage, LEFT, 0.19)),
    weightStack(top, LEFT, landmark(end, 'knees').y - landmark(body, 'knees').y),
    ...[-0.19, 0.19].map((across) =>
      beams(onFloor(top).setX(across), onFloor(point(across, 0, -0.4))),
    ),
    ...handles,
  ];
});
