import { skinOf } from '../figure/regions';
import { drawFrames, redShare } from '../render/draw-frames';
import type { Picture } from '../render/draw-frames';
import { fitCamera } from '../render/camera';
import { LOOP_SIZE_PX } from '../render/encode';
import { spreadFrames } from '../scene/scene';
import type { Scene } from '../scene/scene';
import type { CameraAngle } from '../vocabulary/recipe';
import { measureContact } from './contact';
import { measureJoints } from './joints';
import { LIMITS } from './limits';
import type { LimitName, Measure } from './limits';

const LEAST_TRAVEL_M = 0.04;
const LEAST_RED_PIXELS = 150;
const PREVIEW_SIZE_PX = 144;
const DARKEST_FLOOR = 200;
const OTHER_ANGLES = [20, 55, 90, 125, 160, 250].flatMap((around) =>
  [0, 30].map((above) => ({ around, above })),
);

function limitProblems({ frames, movement }: Scene): string[] {
  const worst = new Map<LimitName, Measure & { progress: number }>();
  const mostFor = (limit: LimitName): number => movement.allowances[limit] ?? LIMITS[limit].most;
  for (const frame of frames) {
    for (const measure of [...measureJoints(frame.body), ...measureContact(movement, frame)]) {
      const isWithin =
        Math.round(measure.value) <= (worst.get(measure.limit)?.value ?? mostFor(measure.limit));
      if (!isWithin) worst.set(measure.limit, { ...measure, progress: frame.progress });
    }
  }
  return [...worst.values()].map(({ limit, what, value, progress }) => {
    const { unit, advice } = LIMITS[limit];
    return `${limit}: ${what} ${Math.round(value)}${unit} at ${progress.toFixed(2)}, limit ${mostFor(limit)}. ${advice}.`;
  });
}

function formProblems({ frames, movement }: Scene): string[] {
  if (movement.rules.length === 0) return ['form: no rule. Add form(...) to its base movement.'];
  const bodies = frames.map(({ body }) => body);
  return movement.rules
    .flatMap((rule) => rule(bodies) ?? [])
    .map(
      (objection) =>
        `form: ${objection}. Change the pose, or give this variation its own form(...).`,
    );
}

function travelProblems({ frames, movement }: Scene): string[] {
  const start = skinOf(frames[0].body, 'body');
  const hasMoved = frames.some(({ body }) =>
    skinOf(body, 'body').some(({ positions }, patch) =>
      positions.some(
        (value, index) => Math.abs(value - start[patch].positions[index]) > LEAST_TRAVEL_M,
      ),
    ),
  );
  return hasMoved || movement.timing.kind === 'hold'
    ? []
    : ['still: nothing moves 40mm. Add keyframes, or mark it as a hold.'];
}

/** Everything that can be judged without drawing. */
export function poseProblems(scene: Scene): string[] {
  return [...limitProblems(scene), ...formProblems(scene), ...travelProblems(scene)];
}

function touchesEdge({ size, pixels }: Picture): boolean {
  const [near, far] = [1, size - 2];
  const border = Array.from({ length: size }, (_, along) => [
    near * size + along,
    far * size + along,
    along * size + near,
    along * size + far,
  ]);
  return border.flat().some((pixel) => pixels[pixel * 3 + 1] < DARKEST_FLOOR);
}

function reddestAngle(scene: Scene): CameraAngle {
  const shares = OTHER_ANGLES.map((angle) =>
    Math.max(
      ...drawFrames(scene, spreadFrames(scene, 2), PREVIEW_SIZE_PX, fitCamera(scene, angle)).map(
        redShare,
      ),
    ),
  );
  return OTHER_ANGLES[shares.indexOf(Math.max(...shares))];
}

export function pictureProblems(scene: Scene, camera = fitCamera(scene)): string[] {
  // Most loops show red in their first frame, so the others are rarely drawn.
  for (const frame of spreadFrames(scene, 4)) {
    const [picture] = drawFrames(scene, [frame], PREVIEW_SIZE_PX, camera);
    if (touchesEdge(picture)) return ['edge: the drawing touches the edge of the picture.'];
    if (
      redShare(picture) * LOOP_SIZE_PX ** 2 >=
      (scene.movement.allowances.red ?? LEAST_RED_PIXELS)
    ) {
      return [];
    }
  }
  const { around, above } = reddestAngle(scene);
  return [`red: the primary muscles can hardly be seen. Try camera(${around}, ${above}).`];
}
