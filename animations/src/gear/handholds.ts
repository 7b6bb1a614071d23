import { SIDES } from '../body/body';
import { gripOf, thumbOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import { BACK, FORWARD, LEFT, moved, point, UP } from '../space';
import { prop, station } from './gear';
import { disc, post, rod } from './shapes';

/** A bar between two uprights, through the hands as they start: inverted rows, straight-bar dips. */
export const rackedBar = station('racked bar', ({ start }) => {
  const centre = landmark(start, 'leftHand').setX(0);
  return [
    disc(centre, LEFT, 0.016, 1.4, 'steel'),
    ...[-0.64, 0.64].map((left) => post(point(left, 0.06, 0).add(centre), 0.25, FORWARD)),
  ];
});

/** A rail under each hand as it starts. */
export const dipBars = station('dip bars', ({ start }) =>
  SIDES.flatMap((side) => {
    const grip = gripOf(start.arms[side]);
    return [
      rod(moved(grip, BACK, 0.2), moved(grip, FORWARD, 0.36), 0.019, 'trim'),
      post(moved(grip, FORWARD, 0.36), 0.25, FORWARD),
    ];
  }),
);

/** A low rail under each hand as it starts. */
export const parallettes = station('parallettes', ({ start }) =>
  SIDES.flatMap((side) => {
    const [back, front] = [-0.2, 0.2].map((along) =>
      moved(gripOf(start.arms[side]), FORWARD, along),
    );
    return [rod(back, front, 0.019, 'wood'), post(back, 0.07), post(front, 0.07)];
  }),
);

/** Short fixed handles where the hands start, such as those beside a machine's seat. */
export const fixedHandles = prop('fixed handles', ({ start }) =>
  SIDES.map((side) => {
    const arm = start.arms[side];
    const stem = moved(gripOf(arm), thumbOf(arm), -0.085);
    return [
      disc(gripOf(arm), thumbOf(arm), 0.016, 0.18),
      rod(stem, stem.clone().setY(0), 0.012, 'frame'),
    ];
  }),
);

/** An upright for the right hand to steady itself on. */
export const supportPole = prop('pole', ({ start }) => {
  const grip = landmark(start, 'rightHand');
  return [
    rod(moved(grip, UP, 0.3), grip.clone().setY(0), 0.018, 'frame'),
    disc(grip.clone().setY(0.012), UP, 0.1, 0.024),
  ];
});
