import { landmark } from '../../body/landmarks';
import { extent } from '../../figure/regions';
import { bandShapes } from '../../gear/bands';
import { prop } from '../../gear/gear';
import { beams, box, onFloor } from '../../gear/shapes';
import { BACK, FORWARD, LEFT, moved, point, UP } from '../../space';

// What powerlifters add to a barbell on a flat bench.

const RACK = { halfWidthM: 0.57, halfDepthM: 0.36, heightM: 1.65 };

export const bandsFromRackTop = prop('bands from rack top', ({ body, start }) =>
  [-RACK.halfWidthM, RACK.halfWidthM].flatMap((offset) => {
    const onBar = moved(landmark(body, 'hands'), LEFT, offset);
    const top = point(onBar.x, RACK.heightM, landmark(start, 'hands').z);
    const [front, back] = [FORWARD, BACK].map((direction) =>
      moved(top, direction, RACK.halfDepthM),
    );
    return [
      beams(front, back, onFloor(back), onFloor(front), front),
      bandShapes(moved(top, FORWARD, 0.03), onBar, moved(top, BACK, 0.03)),
    ];
  }),
);

/** Fills the gap between the chest and the bar where it starts. */
export const boardOnChest = prop('board', ({ start }) => {
  const bar = landmark(start, 'hands');
  const [bottom, top] = [extent(start, 'ribs', UP) - 0.008, bar.y - 0.015];
  return [box(point(0, (bottom + top) / 2, bar.z + 0.08), [0.16, top - bottom, 0.34], 'wood')];
});
