import { gripOf, thumbOf } from '../../body/hand';
import { handLine } from '../../body/landmarks';
import { heldAt, load } from '../../gear/gear';
import { kettlebellShapes } from '../../gear/hand-weights';
import { DOWN, moved, point, squareTo } from '../../space';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { adjustArms, camera, feet, hands, lean, neck, spine } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { cycle, strides, wave } from '../../vocabulary/timing';

/** Ball up in front of the face, it tips outward at each side and hangs behind the neck. */
const haloBell = load(
  'kettlebell upside down by the horns',
  (view) => {
    const turn = view.progress * 2 * Math.PI;
    const hang = point(0, Math.cos(turn), -Math.abs(Math.sin(turn))).normalize();
    return kettlebellShapes(moved(heldAt(view), hang, -0.04), handLine(view.body), hang);
  },
  { width: 0.15, isClasped: true },
);

/** An elbow is lowest as the bell passes on its own side, and highest just after it is behind. */
const haloElbow = (peakAt: number): Step =>
  adjustArms({ elbowToward: { out: 0.45, up: wave(0, 1, peakAt), forward: 1 } });

const halo: Recipe = [
  hands({ left: wave(0, 0.22, 0.25), up: [0.1, 0.33, 0.3, 0.33], forward: wave(0.05, 0.26) }),
  left(haloElbow(0.6)),
  right(haloElbow(0.4)),
  haloBell,
  cycle(2.6),
  form(staysStill('hips'), moves('hands', 0.4)),
  camera(35, 16),
];

/** The left hand has it for the first half of the loop and the right for the second. */
const passedBell = load('kettlebell passed', ({ body, progress }) => {
  const arm = body.arms[progress < 0.5 ? 'left' : 'right'];
  return kettlebellShapes(gripOf(arm), squareTo(thumbOf(arm), DOWN), DOWN);
});

const aroundTheWorld: Recipe = [
  hands({
    out: [0.03, 0.32, 0.44, 0.3, 0.03, 0.3, 0.44, 0.32],
    forward: wave(0.02, 0.27),
    reachUp: -0.99,
    turn: 35,
    elbowToward: { out: 1, forward: -0.6 },
    protract: wave(0, 14),
  }),
  passedBell,
  cycle(2),
  form(staysStill('hips', 0.08), moves('leftHand', 0.45)),
  camera(25, 16),
];

/** Each hand takes it behind its own knee, brings it round the outside and passes it through. */
const figureEight: Recipe = [
  feet({ out: 0.3, toeOut: 10, knee: 55 }),
  lean({ pitch: 76 }),
  spine({ side: wave(0, 14), twist: wave(0, -10) }),
  neck({ bend: -25 }),
  hands({
    from: 'knee',
    out: [-0.1, 0.2, 0.22, -0.2, -0.4, -0.18, 0.22, 0.2],
    up: [-0.12, -0.05, -0.08, -0.12, -0.1, -0.05, 0, 0],
    forward: [-0.24, -0.16, 0.24, 0.26, -0.2, 0.24, 0.24, -0.16],
    elbowToward: { out: [1, 1, 1, 0.4, 0, 0.4, 1, 1], up: [0, 0, 0, 0.5, 1, 0.5, 0, 0] },
    protract: 14,
  }),
  passedBell,
  strides(2.8),
  form(keeps('knee', 40, 70), keeps('spine', 0, 20), moves('leftHand', 0.45)),
  camera(32, 2),
];

export const movements: Movements = {
  'kettlebell-halo': halo,
  'kettlebell-around-the-world': aroundTheWorld,
  'kettlebell-figure-eight': figureEight,
};
