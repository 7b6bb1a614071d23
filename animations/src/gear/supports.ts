import { SIDES } from '../body/body';
import { soleOf } from '../body/leg';
import { extent, skinOf } from '../figure/regions';
import type { Region } from '../figure/regions';
import {
  aimed,
  BACK,
  centreOf,
  DOWN,
  FORWARD,
  LEFT,
  moved,
  point,
  towards,
  turned,
  UP,
} from '../space';
import type { Step } from '../vocabulary/recipe';
import { PAD_GIVE_M, PAD_THICKNESS_M, regionBounds } from './benches';
import { prop, station } from './gear';
import { STABILITY_BALL_RADIUS_M } from './hand-weights';
import { ROLLER_RADIUS_M } from './machines';
import { boneOf, offSkin } from './segments';
import type { Face, Segment } from './segments';
import { box, disc, post, rod, sphere } from './shapes';

type Moment = 'start' | 'end';

/** A fixed roller across both limbs: a pulldown's thigh pad, or an ankle hook. */
export function roller(segment: Segment, face: Face, alongShare = 0.8): Step {
  return prop(`roller ${segment}`, ({ start }) => {
    const spots = SIDES.map((side) =>
      offSkin(start, { segment, face, along: alongShare }, side, ROLLER_RADIUS_M - 0.01),
    );
    const centre = centreOf(spots);
    const rollers = spots.map((spot) => disc(spot, LEFT, ROLLER_RADIUS_M, 0.19, 'pad'));
    return [
      rollers,
      rod(spots[0], spots[1], 0.014),
      rod(centre, centre.clone().setY(0), 0.018, 'frame'),
    ];
  });
}

/** A fixed flat pad along both limbs, on a post. */
export function limbPad(segment: Segment, face: Face, alongShare = 0.55): Step {
  return prop(`pad ${segment}`, ({ start }) => {
    const left = offSkin(
      start,
      { segment, face, along: alongShare },
      'left',
      (PAD_THICKNESS_M - PAD_GIVE_M) / 2,
    );
    const { joint, end } = boneOf(start, segment, 'left');
    const rotation = aimed(towards(joint, end).setX(0).normalize(), LEFT);
    return [
      box(left.clone().setX(0), [left.x * 2 + 0.18, 0.22, PAD_THICKNESS_M], 'pad', rotation),
      post(moved(left, DOWN, 0.05).setX(0), 0.1),
    ];
  });
}

/** A box or step from the floor up to a region. `shift` slides it from being centred there. */
export function boxUnder(region: Region, moment: Moment = 'start', shift = point(0, 0, 0)): Step {
  return prop(`box under ${region}`, (view) => {
    const bounds = regionBounds(view[moment], region);
    const size = bounds.getSize(point(0, 0, 0));
    const centre = bounds
      .getCenter(point(0, 0, 0))
      .setY(bounds.min.y / 2)
      .add(shift);
    return [
      box(
        centre,
        [Math.max(0.45, size.x + 0.12), bounds.min.y, Math.max(0.34, size.z + 0.06)],
        'wood',
      ),
    ];
  });
}

/** A stability ball on the floor, sized to touch a region. It rolls along under hands and feet. */
export function ballUnder(region: Region, motion: 'still' | 'rolling' = 'still'): Step {
  return prop(`stability_ball under ${region}`, ({ start, body }) => {
    const below = regionBounds(start, region)
      .getCenter(point(0, 0, 0))
      .setY(0);
    let radius = STABILITY_BALL_RADIUS_M * 1.3;
    for (const { positions } of skinOf(start, region)) {
      for (let index = 0; index < positions.length; index += 3) {
        const skin = point(0, 0, 0).fromArray(positions, index).sub(below);
        radius = Math.min(radius, skin.lengthSq() / (2 * skin.y) + PAD_GIVE_M / 2);
      }
    }
    const centre = motion === 'rolling' ? regionBounds(body, region).getCenter(below) : below;
    return [sphere(centre.setY(radius), radius, 'ball')];
  });
}

/** A wall that touches a region as it starts, or stands `gapM` from it. */
export function wall(where: 'front' | 'behind' | 'right', region: Region = 'body', gapM = 0): Step {
  const away = { front: FORWARD, behind: BACK, right: point(-1, 0, 0) }[where];
  return prop(`wall ${where}`, ({ start, bounds }) => {
    const height = Math.max(1.5, bounds.max.y + 0.1);
    const middle = bounds.getCenter(point(0, 0, 0)).setY(height / 2);
    const centre = moved(
      middle,
      away,
      extent(start, region, away) - middle.dot(away) + gapM + 0.017,
    );
    return [box(centre, [1.1, height, 0.04], 'wall', aimed(DOWN, UP.clone().cross(away)))];
  });
}

export const mat = station('mat', ({ bounds }) => {
  const size = bounds.getSize(point(0, 0, 0));
  return [
    box(
      bounds.getCenter(point(0, 0, 0)).setY(-0.012),
      [Math.max(0.7, Math.min(1, size.x + 0.1)), 0.012, size.z + 0.16],
      'mat',
    ),
  ];
});

/** A plate under each sole as it starts, at whatever tilt. */
export const footPlates = prop('foot plates', ({ start }) =>
  SIDES.flatMap((side) => {
    const leg = start.legs[side];
    const below = turned(DOWN, leg.tip);
    return [
      box(moved(soleOf(leg), below, 0.01), [0.17, 0.02, 0.32], 'trim', leg.tip),
      post(moved(soleOf(leg), below, 0.055), 0.06),
    ];
  }),
);
