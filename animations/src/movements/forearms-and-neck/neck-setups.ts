import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { BENCH_TOP_M, flatBenchShapes } from '../../gear/benches';
import { load, station } from '../../gear/gear';
import { plateShapes } from '../../gear/hand-weights';
import { fixedHandles } from '../../gear/handholds';
import { leverPad } from '../../gear/machines';
import type { Face } from '../../gear/segments';
import { post, ring, sphere } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { FORWARD, moved, point, turned, UP } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { form, moves, staysStill } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { hands } from '../../vocabulary/joints';
import type { Recipe, Step } from '../../vocabulary/recipe';

export const ONLY_THE_HEAD_MOVES = form(moves('head', 0.06), staysStill('chest', 0.02));

/** A flat bench that ends at the shoulders, so that the head is free. */
export function benchToShoulders(length: number): Step {
  return station('bench', ({ start }) => {
    const shoulders = landmark(start, 'chest').z;
    const top = point(0, BENCH_TOP_M, shoulders - Math.sign(shoulders) * (length / 2 - 0.01));
    return flatBenchShapes(top, length, FORWARD, 0.36);
  });
}

/** Both hands steady a plate by its rim, on the forehead or on the back of the head. */
export function holdingPlateOnHead(face: 'front' | 'back'): Recipe {
  const isFront = face === 'front';
  const centre = point(0, 0.03, isFront ? 0.115 : -0.115);
  return [
    hands({
      from: 'head',
      out: 0.14,
      up: centre.y,
      forward: centre.z,
      palm: 'in',
      hand: 0.6,
      elbowToward: isFront
        ? { out: 0.7, up: -1, forward: 0.6 }
        : { out: 1, up: -0.1, forward: 0.9 },
    }),
    plateOnHead(centre, FORWARD),
  ];
}

/** `centre` and `axis` are in the head's own axes, so the plate nods with it. */
export function plateOnHead(centre: Vector3, axis: Vector3): Step {
  return load('plate on head', ({ body }) =>
    plateShapes(onJoint(body.trunk.head, centre), turned(axis, body.trunk.head.rotation), 0.13),
  );
}

export function headbandShapes({ trunk: { head } }: Body): Shape[] {
  return ring(onJoint(head, point(0, 0.035, 0)), turned(UP, head.rotation), 0.094, 0.026, 'band');
}

/** A band round the head, tied to a post `ahead` metres in front of the hips. */
export function bandRoundHead(ahead: number): Step {
  return load('band round head', ({ body, start }) => {
    const anchor = point(0, landmark(start, 'head').y + 0.04, ahead);
    const temples = [-0.09, 0.09].map((across) =>
      onJoint(body.trunk.head, point(across, 0.035, 0)),
    );
    return [
      headbandShapes(body),
      bandShapes(temples[0], anchor, temples[1]),
      sphere(anchor, 0.042, 'band'),
      post(moved(anchor, UP, 0.12)),
    ];
  });
}

export const inNeckMachine = (face: Face): Recipe => [
  seated,
  handsBesideSeat,
  fixedHandles,
  leverPad('head', face, 1.08),
];
