import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../body/body';
import { gripOf, thumbOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import type { Landmark } from '../body/landmarks';
import { soleOf } from '../body/leg';
import { onJoint } from '../body/trunk';
import { about, between, LEFT, moved, point, squareTo, towards, turned, UP } from '../space';
import type { Step } from '../vocabulary/recipe';
import { anchorFor, linesOf } from './anchors';
import type { Bearing, Height } from './anchors';
import { ATTACHMENT_GRIPS, stirrup } from './attachments';
import type { Attachment } from './attachments';
import { load, loadedArms } from './gear';
import type { View } from './gear';
import { boneOf } from './segments';
import { disc, post, ring, sphere, tube } from './shapes';
import type { Shape } from './shapes';

const RING_RADIUS_M = 0.1;

export function bandShapes(...points: Vector3[]): Shape[] {
  return tube(points, 0.01, 'band');
}

/** A band tied to a post, or to a bar `above`. It takes the same words as `cable`. */
export function band(bearing: Bearing, height: Height, attachment: Attachment = 'handles'): Step {
  return load(
    `band ${bearing} ${height} ${attachment}`,
    (view) => {
      const lines = linesOf(view, attachment);
      return lines.flatMap((line) => {
        const anchor = anchorFor(view, line, bearing, height);
        if (
          lines.length > 1 &&
          (bearing === 'front' || bearing === 'behind' || bearing === 'above')
        ) {
          anchor.x = 0;
        }
        const { tie, shapes } = line.hitch(anchor);
        const mount =
          bearing === 'above'
            ? disc(anchor, LEFT, 0.018, 0.7, 'frame')
            : post(moved(anchor, UP, 0.15));
        return [shapes, bandShapes(tie, anchor), sphere(anchor, 0.042, 'band'), mount];
      });
    },
    ATTACHMENT_GRIPS[attachment],
  );
}

/** From each working hand to the sole on the same side. */
export const bandUnderFeet = load('band under feet', (view) =>
  loadedArms(view).map((arm) => {
    const leg = view.body.legs[arm.side];
    const edge = moved(soleOf(leg), turned(point(OUTWARD[arm.side] * 0.06, 0.01, 0.03), leg.tip));
    return bandShapes(gripOf(arm), edge, soleOf(leg));
  }),
);

export const bandRoundBack = load('band round back', (view) =>
  loadedArms(view).map((arm) => {
    const path = [point(OUTWARD[arm.side] * 0.2, -0.12, -0.08), point(0, -0.1, -0.135)];
    return bandShapes(gripOf(arm), ...path.map((offset) => onJoint(view.body.trunk.chest, offset)));
  }),
);

/** A band through landmarks and fixed points, such as `bandThrough('leftHand', 'rightHand')`. */
export function bandThrough(...stops: (Landmark | Vector3)[]): Step {
  const name = `band through ${stops.filter((stop) => typeof stop === 'string').join(' ')}`;
  return load(name, ({ body }) =>
    bandShapes(...stops.map((stop) => (typeof stop === 'string' ? landmark(body, stop) : stop))),
  );
}

/** A short loop round both limbs. */
export function loopBand(round: 'knees' | 'ankles' | 'wrists'): Step {
  const segment = ({ knees: 'thigh', ankles: 'shin', wrists: 'forearm' } as const)[round];
  return load(`band round ${round}`, ({ body }) => {
    const bones = SIDES.map((side) => boneOf(body, segment, side));
    const centres = bones.map(({ joint, end }) => between(joint, end, 0.82));
    const loop = bones.flatMap(({ rotation, radius }, index) => {
      const axis = turned(UP, rotation);
      const outside = squareTo(towards(centres[1 - index], centres[index]), axis);
      return [-90, -45, 0, 45, 90].map((angle) =>
        moved(centres[index], turned(outside, about(axis, angle)), radius * 0.92),
      );
    });
    return tube([...loop, loop[0]], 0.014, 'band');
  });
}

function ceilingOver({ bounds }: View, forwardM: number): Vector3 {
  return point(0, Math.max(1.7, bounds.max.y + 0.4), forwardM);
}

/** Suspension straps to the hands, anchored `aheadM` forward of where the hands start. */
export function straps(aheadM = 0): Step {
  return load('suspension straps', (view) => {
    const anchor = ceilingOver(view, landmark(view.start, 'hands').z + aheadM);
    const lines = loadedArms(view).flatMap((arm) => {
      const tie = moved(gripOf(arm), towards(gripOf(arm), anchor), 0.16);
      return [stirrup(arm, tie), bandShapes(tie, anchor)];
    });
    return [...lines, disc(anchor, UP, 0.07, 0.03, 'trim')];
  });
}

export const footStraps = load('suspension foot straps', (view) => {
  const anchor = ceilingOver(view, landmark(view.start, 'ankles').z).setY(
    Math.max(1.3, view.bounds.max.y + 0.2),
  );
  const lines = linesOf(view, 'ankle').map((line) => line.hitch(anchor));
  return [
    ...lines.flatMap(({ tie, shapes }) => [shapes, bandShapes(tie, anchor)]),
    disc(anchor, UP, 0.07, 0.03, 'trim'),
  ];
});

export const rings = load('suspension rings', (view) =>
  loadedArms(view).flatMap((arm) => {
    const anchor = ceilingOver(view, landmark(view.start, 'hands').z).setX(OUTWARD[arm.side] * 0.3);
    const rise = squareTo(towards(gripOf(arm), anchor), thumbOf(arm));
    const centre = moved(gripOf(arm), rise, RING_RADIUS_M);
    return [
      ring(centre, rise.clone().cross(thumbOf(arm)), RING_RADIUS_M, 0.026, 'cord'),
      bandShapes(moved(centre, rise, RING_RADIUS_M), anchor),
      disc(anchor, UP, 0.05, 0.03, 'trim'),
    ];
  }),
);
