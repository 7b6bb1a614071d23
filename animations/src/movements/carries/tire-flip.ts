import type { Vector3 } from 'three';
import { valueAt } from '../../body/keyframes';
import type { HandPlace } from '../../body/pose';
import { load } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { about, chain, DOWN, FORWARD, LEFT, moved, point, turned, UP } from '../../space';
import { bendsTo, form, keeps, moves } from '../../vocabulary/form';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';

const TIRE = { diameterM: 1.2, widthM: 0.3, wallM: 0.24, blocks: 20 };
const FAR_EDGE_M = 1.7;
/** How far over the tire is in each phase, in degrees. */
const TILTS = [0, 22, 44, 62, 78, 94, 130, 180];

/** A spot on the tire, given from its far lower edge as it lay. Past upright it tips over its other rim. */
function onTire(offset: Vector3, tilt: number): Vector3 {
  const rim = tilt > 90 ? TIRE.widthM : 0;
  return turned(moved(offset, DOWN, rim), about(LEFT, tilt)).add(point(0, 0, FAR_EDGE_M + rim));
}

const tire = load('tire', ({ progress }) => {
  const tilt = valueAt(TILTS, progress);
  const centre = onTire(point(0, TIRE.widthM / 2, -TIRE.diameterM / 2), tilt);
  return Array.from({ length: TIRE.blocks }, (_, block) => {
    const rotation = chain(about(LEFT, tilt), about(UP, (360 * block) / TIRE.blocks));
    const middle = moved(centre, turned(FORWARD, rotation), (TIRE.diameterM - TIRE.wallM) / 2);
    return box(middle, [0.19, TIRE.widthM, TIRE.wallM], 'pad', rotation);
  });
});

function handsOnRim(phase: number, style: HandPlace): Recipe {
  const rim = onTire(point(0, 0.02, 0.02 - TIRE.diameterM), TILTS[phase]);
  return hands({
    from: 'room',
    out: 0.2,
    up: Math.max(rim.y, 0.07),
    forward: rim.z - 0.02,
    hand: 'relaxed',
    ...style,
  });
}

const lifting = (phase: number): Recipe => handsOnRim(phase, { turn: -80, wrist: 30, flare: 10 });
const pushing = (phase: number): Recipe => handsOnRim(phase, { turn: 80, wrist: -50, flare: 25 });

const hipsAt = (up: number, forward: number, pitchDegrees: number): Recipe => [
  pin('hips', { up, forward }),
  lean({ pitch: pitchDegrees }),
  neck({ bend: -pitchDegrees / 2.5 }),
];

const stepping = legs({ plumb: true, hip: 48, knee: 85 });
const leftFootAhead = left(feet({ out: 0.2, forward: 0.62 }));

const pushedOver: Recipe = [
  hipsAt(0.85, 0.92, 30),
  leftFootAhead,
  left(adjustLegs({ heel: 30 })),
  right(feet({ out: 0.2, forward: 1.2 })),
  pushing(5),
];
const lettingGo: Recipe = [
  pushedOver,
  hipsAt(0.88, 0.95, 12),
  arms({ raise: 45, elbow: 30, turn: 60, hand: 'relaxed' }),
];

export const movements: Movements = {
  'tire-flip': [
    feet({ out: 0.3, toeOut: 24, heel: 20, forward: -0.08 }),
    phases(
      [hipsAt(0.5, -0.14, 68), lifting(0)],
      [hipsAt(0.74, 0.02, 52), lifting(1)],
      [hipsAt(0.9, 0.24, 30), left(stepping), lifting(2)],
      [hipsAt(0.84, 0.48, 24), leftFootAhead, right(adjustLegs({ heel: 45 })), pushing(3)],
      [hipsAt(0.9, 0.74, 26), leftFootAhead, right(stepping), pushing(4)],
      pushedOver,
      lettingGo,
      lettingGo,
    ),
    oneWay,
    tire,
    form(bendsTo('knee', 95), keeps('spine', 0, 10), moves('hands', 1.2)),
    camera(82, 14),
  ],
};
