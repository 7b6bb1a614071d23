import { rackedBar } from '../../gear/handholds';
import { about, moved, point, turned } from '../../space';
import { allFours, sittingOnFloor } from '../../vocabulary/floor-positions';
import {
  bendsTo,
  form,
  getsAbove,
  keeps,
  moves,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import { camera, feet, hands, lean, legs, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { bothSides, cycle, phases, wave } from '../../vocabulary/timing';
import { legsPointing } from './aimed-limbs';
import { hipsStill, holdingPoleBeside, onRightFoot } from './stretch-positions';

/** From a hip to its ankle, sitting with the feet wide. */
const HIP_TO_HEEL = point(0.31, -0.05, 0.45);
const UPRIGHT_THIGH = point(0.165, 0.33, 0.24);

const swingForm = form(keeps('knee', 0, 25), moves('leftAnkle', 0.9), keeps('lean', 0, 15));

const hipCircles: Recipe = [
  feet({ out: 0.22, knee: 10 }),
  pin('hips', { left: wave(0, 0.13), forward: wave(0.02, 0.12, 0.25) }),
  lean({ roll: wave(0, 9, 0.5), pitch: wave(4, 14, 0.75) }),
  spine({ side: wave(0, 8, 0.5) }),
  handsOnHips,
  cycle(2.2),
  form(moves('hips', 0.2), staysStill('head', 0.15)),
];

const hipOpener: Recipe = [
  hipsStill,
  handsOnHips,
  phases(
    [],
    left(legs({ hip: 95, knee: 100, ankle: 15 })),
    left(legsPointing({ out: 1, up: 0.05, forward: 0.3 }, { out: -0.15, up: -1 })),
    left(legsPointing({ out: 0.6, up: -0.8, forward: 0.2 }, { out: -0.3, up: -1, forward: -0.1 })),
  ),
  cycle(1.5),
  bothSides,
  form(getsAbove('leftKnee', 'hips'), keeps('lean', 0, 10)),
];

/** The knee swings `degrees` outwards about the line from its hip to its heel. */
function kneeTurnedOver(degrees: number): Step {
  const thigh = turned(UPRIGHT_THIGH, about(HIP_TO_HEEL.clone().normalize(), -degrees));
  const [upper, lower] = [thigh, moved(HIP_TO_HEEL, thigh, -1)].map(({ x, y, z }) => ({
    out: x,
    up: y,
    forward: z,
  }));
  return legsPointing(upper, lower, 5);
}

function kneesTurnedLeft(degrees: number): Recipe {
  return [
    left(kneeTurnedOver(degrees)),
    right(kneeTurnedOver(-degrees)),
    lean({ pitch: -10, spin: degrees * 0.4 }),
  ];
}

export const movements: Movements = {
  'forward-leg-swings': [
    onRightFoot,
    left(
      legs({
        plumb: true,
        hip: wave(24, 56),
        knee: wave(14, 9, 0.6),
        spread: 4,
        ankle: wave(-2, 10, 0.5),
      }),
      handsOnHips,
    ),
    lean({ pitch: wave(1, 7, 0.5), roll: -5 }),
    spine({ side: 5 }),
    holdingPoleBeside,
    cycle(1.4),
    swingForm,
    camera(82),
  ],
  'lateral-leg-swings': [
    onRightFoot,
    left(legs({ plumb: true, hip: 24, knee: 6, spread: wave(14, 44) })),
    lean({ pitch: 8, roll: wave(-2, 6, 0.5) }),
    spine({ side: wave(2, 8) }),
    hands({ from: 'room', out: 0.26, up: 1.2, forward: 0.66, thumb: 'in' }),
    rackedBar,
    cycle(1.4),
    swingForm,
    camera(8),
  ],
  'hip-circles': [hipCircles, camera(48)],
  'hip-cars': [
    allFours,
    left(
      legs({
        hip: [82, 118, 95, 35, -8],
        spread: [2, 6, 58, 50, 6],
        knee: [95, 130, 100, 90, 90],
        ankle: [58, 45, 15, 10, 10],
      }),
    ),
    oneLeg,
    form(bendsTo('hip', 110), straightensTo('hip', 15), staysStill('chest')),
    camera(128, 20),
  ],
  'standing-hip-opener': [hipOpener, camera(12)],
  '90-90-hip-switch': [
    sittingOnFloor,
    spine({ bend: 14 }),
    hands({ from: 'chest', out: 0.03, up: 0.04, forward: 0.5, palm: 'in', flare: 70 }),
    phases(...[84, 42, 0, -42, -84].map(kneesTurnedLeft)),
    form(staysStill('leftAnkle', 0.15), moves('leftKnee', 0.5)),
    camera(48, 26),
  ],
};
