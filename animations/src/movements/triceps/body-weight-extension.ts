import { straps } from '../../gear/bands';
import { rackedBar } from '../../gear/handholds';
import { highPlank } from '../../vocabulary/floor-positions';
import { bendsTo, form, FULL_PUSH, keeps, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, hands, lean, restOn, tip } from '../../vocabulary/joints';
import { palmsAt, plankAt, RIGID_PUSH, TOP_PITCH_DEGREES } from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { phases } from '../../vocabulary/timing';

/** The body tips about the toes until the forehead reaches hands that are `heightM` up. */
const leaningExtension = (heightM: number): Recipe => [
  highPlank,
  lean({ pitch: 45 }),
  adjustLegs({ toes: [32, 46] }),
  hands({
    from: 'chest',
    out: 0.17,
    up: 0.27,
    reachForward: 0.995,
    thumb: 'in',
    elbowToward: { out: 0.2, up: -1, forward: [0, 1] },
    stay: true,
  }),
  restOn('feet', ['hands', heightM]),
  tip([0, 15]),
  RIGID_PUSH,
  camera(108, 8),
];

const elbowsBack = (forward: number): Recipe =>
  palmsAt({ out: 0.22, forward, elbowToward: { out: 0.05, up: -1 } });

export const movements: Movements = {
  'bodyweight-triceps-extension': [leaningExtension(0.92), rackedBar, camera(115, 8)],
  'suspension-triceps-extension': [leaningExtension(1.05), straps(-0.55)],
  'sphinx-push-up': [
    plankAt([81.3, 74.9]),
    elbowsBack(1.78),
    form(bendsTo('elbow', 80), straightensTo('elbow'), keeps('hip', 0, 15)),
    camera(100, 12),
  ],
  'tiger-bend-push-up': [
    plankAt(TOP_PITCH_DEGREES),
    elbowsBack(1.46),
    phases(
      [],
      plankAt(78),
      [plankAt(83.5), adjustLegs({ ankle: 24 })],
      [plankAt(98), adjustLegs({ hip: 23, ankle: -30, toes: 45 })],
    ),
    FULL_PUSH,
    camera(95, 14),
  ],
};
