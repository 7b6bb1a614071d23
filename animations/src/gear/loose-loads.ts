import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { landmark } from '../body/landmarks';
import type { Landmark } from '../body/landmarks';
import { between, moved, turned, UP } from '../space';
import type { Step } from '../vocabulary/recipe';
import { heldAt, load } from './gear';
import { BALL_GRIP, dumbbellShapes, MEDICINE_BALL_RADIUS_M } from './hand-weights';
import { sphere } from './shapes';

// Loads that are not, or not always, in the hands.

/** A dumbbell clamped between the legs, in line with the shins. */
export function dumbbellBetween(joints: Extract<Landmark, 'ankles' | 'toes' | 'knees'>): Step {
  return load(`dumbbell between ${joints}`, ({ body }) =>
    dumbbellShapes(landmark(body, joints), turned(UP, body.legs.left.lower)),
  );
}

/** A medicine ball that leaves the hands at progress `releaseProgress` and has flown by `flight` at the end. */
export function thrownBall(releaseProgress: number, flight: Vector3): Step {
  return load(
    'medicine_ball thrown',
    (view) => {
      const letGo = heldAt(
        view,
        view.bodies[Math.round(releaseProgress * (view.bodies.length - 1))],
      );
      const landing = moved(letGo, flight);
      landing.y = Math.max(MEDICINE_BALL_RADIUS_M, landing.y);
      const flown = MathUtils.inverseLerp(releaseProgress, 1, view.progress);
      return [
        sphere(
          flown > 0 ? between(letGo, landing, flown) : heldAt(view),
          MEDICINE_BALL_RADIUS_M,
          'pad',
        ),
      ];
    },
    BALL_GRIP,
  );
}
