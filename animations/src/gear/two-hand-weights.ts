import type { Vector3 } from 'three';
import { knucklesOf, thumbOf } from '../body/hand';
import { handLine } from '../body/landmarks';
import { BACK, centreOf, DOWN, FORWARD, LEFT, moved, squareTo } from '../space';
import { heldAt, load, loadedArms } from './gear';
import type { View } from './gear';
import { dumbbellShapes, kettlebellShapes, plateShapes } from './hand-weights';

/** One dumbbell hanging upright from both hands. */
export const gobletDumbbell = load(
  'dumbbell upright',
  (view) => dumbbellShapes(moved(heldAt(view), DOWN, 0.08), DOWN),
  { width: 0.11, isClasped: true },
);

function beyondHands(view: View): Vector3 {
  return squareTo(centreOf(loadedArms(view).map(knucklesOf)), handLine(view.body));
}

/** One dumbbell cupped by one end, in line with the forearms: pullovers and overhead extensions. */
export const cuppedDumbbell = load(
  'dumbbell cupped',
  (view) => dumbbellShapes(moved(heldAt(view), beyondHands(view), 0.08), beyondHands(view)),
  { width: 0.11, isClasped: true },
);

/** One dumbbell with a hand on each end. */
export const crosswiseDumbbell = load(
  'dumbbell crosswise',
  (view) => dumbbellShapes(heldAt(view), handLine(view.body)),
  { width: 0.29, isClasped: true, hand: 'relaxed' },
);

/** One kettlebell in both hands, extending the arms: swings and deadlifts. */
export const sharedKettlebell = load(
  'kettlebell shared',
  (view) => kettlebellShapes(heldAt(view), handLine(view.body), beyondHands(view)),
  { width: 0.09, isBar: true },
);

/** One kettlebell held by the horns, bell down. */
export const gobletKettlebell = load(
  'kettlebell by the horns',
  (view) => kettlebellShapes(moved(heldAt(view), DOWN, -0.05), handLine(view.body), DOWN),
  { width: 0.15, isClasped: true },
);

/** One plate held by its rim like a steering wheel. */
export const plate = load(
  'plate',
  (view) => {
    const rim = squareTo(centreOf(loadedArms(view).map(thumbOf)), handLine(view.body));
    return plateShapes(heldAt(view), rim.cross(handLine(view.body)));
  },
  { width: 0.32, isClasped: true },
);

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

/** It faces forward however the hands turn. */
export const uprightPlate = load('plate upright', (view) => plateShapes(heldAt(view), FORWARD));
