import { knucklesOf } from '../../body/hand';
import { heldAt, load } from '../../gear/gear';
import { dumbbellShapes, kettlebellShapes, plateShapes } from '../../gear/hand-weights';
import { BACK, DOWN, LEFT, moved, squareTo } from '../../space';

/** Held by the horns, with the bell beyond the hands. */
export const kettlebellByHorns = load(
  'kettlebell beyond the horns',
  (view) => {
    const hang = squareTo(knucklesOf(view.body.arms.left), LEFT);
    return kettlebellShapes(moved(heldAt(view), hang, -0.04), LEFT, hang);
  },
  { width: 0.15, isClasped: true },
);

/** Hangs by its top end, and tilts back to clear the wrists as the forearms come upright. */
export const danglingDumbbell = load(
  'dumbbell dangling',
  (view) => {
    const uprightness = Math.max(0, knucklesOf(view.body.arms.left).y);
    const hang = moved(DOWN, BACK, 0.2 + uprightness * 0.6).normalize();
    return dumbbellShapes(moved(heldAt(view), hang, 0.05), hang);
  },
  { width: 0.08, isClasped: true },
);

/** Gripped at both sides of its rim, in line with the forearms. */
export const plateByItsSides = load(
  'plate by its sides',
  (view) => {
    const beyond = squareTo(knucklesOf(view.body.arms.left), LEFT);
    return plateShapes(moved(heldAt(view), beyond, 0.04), beyond.clone().cross(LEFT));
  },
  { width: 0.31, isClasped: true },
);
