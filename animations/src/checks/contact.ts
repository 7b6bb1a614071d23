import { SIDES } from '../body/body';
import { valueAt } from '../body/keyframes';
import { landmark } from '../body/landmarks';
import { soleOf } from '../body/leg';
import { skinOf } from '../figure/regions';
import type { Material } from '../gear/shapes';
import type { Frame } from '../scene/scene';
import type { Movement } from '../vocabulary/recipe';
import { bottomOf, clearances } from './clearance';
import type { Clearance } from './clearance';
import { lengthMeasure } from './limits';
import type { Measure } from './limits';

const SOFT: Material[] = ['pad', 'ball', 'cord'];
const UNCHECKED: Material[] = ['band', 'mat'];

/** Between phases the body is in transit, so only the phases themselves must be supported. */
function mayBeAirborne({ poses, timing }: Movement, progress: number): boolean {
  const isCycle = timing.kind === 'cycle';
  const phase = poses.length > 1 ? progress * (isCycle ? poses.length : poses.length - 1) : 0;
  const isInTransit = Math.abs(phase - Math.round(phase)) > 1e-6;
  return isInTransit || valueAt(poses[Math.round(phase)].travel.up ?? 0, progress, isCycle) > 0;
}

function measureSupport({ body }: Frame, gaps: Clearance[]): Measure[] {
  const gapAt = (name?: string): number =>
    Math.min(...gaps.filter(({ patch }) => !name || patch.name === name).map(({ gap }) => gap));
  const planted = SIDES.flatMap((side) => [
    ...(body.legs[side].hold === 'fixed' ? [`${side}Foot`] : []),
    ...(body.arms[side].hold === 'fixed' && body.arms[side].curl === 0 ? [`${side}Hand`] : []),
  ]);
  return [
    lengthMeasure('floating', gapAt(), 'gap under the whole body'),
    ...planted.map((name) =>
      lengthMeasure('floating', gapAt(name), `gap under the planted ${name}`),
    ),
  ];
}

/** A free barbell that rests on a standing body must be over the feet. */
function measureBalance({ poses, gear }: Movement, { body }: Frame): Measure[] {
  const restsOnBody =
    gear.length === 1 &&
    gear[0].name === 'barbell' &&
    poses.every((pose) => pose.arms.left.from === 'chest');
  const soles = SIDES.map((side) => soleOf(body.legs[side]));
  const isSquareStance =
    soles.every((sole) => sole.y < 0.02) && Math.abs(soles[0].z - soles[1].z) < 0.05;
  if (!restsOnBody || !isSquareStance || landmark(body, 'hands').y < 0.8) return [];
  return [
    lengthMeasure(
      'balance',
      Math.abs(landmark(body, 'hands').z - soles[0].z),
      'bar away from mid-foot',
    ),
  ];
}

export function measureContact(movement: Movement, frame: Frame): Measure[] {
  const patches = skinOf(frame.body, 'body');
  const gaps = patches.map((patch) => ({ gap: patch.bounds.min.y, patch }));
  const measures = gaps.map(({ gap, patch }) =>
    lengthMeasure('floor', -gap, `${patch.name} under the floor`),
  );
  for (const { name, shapes } of frame.gear) {
    for (const shape of shapes) {
      const found = clearances(frame.body, patches, shape);
      gaps.push(...found);
      if (shape.material === 'iron') {
        measures.push(lengthMeasure('floor', -bottomOf(shape), `"${name}" under the floor`));
      }
      if (UNCHECKED.includes(shape.material)) continue;
      const limit = SOFT.includes(shape.material) ? 'pad' : 'metal';
      const pressed = found.filter(({ gap, patch }) => gap < 0 && !patch.name.endsWith('Hand'));
      measures.push(
        ...pressed.map(({ gap, patch }) =>
          lengthMeasure(limit, -gap, `${patch.name} inside "${name}" (${shape.material})`),
        ),
      );
    }
  }
  const support = mayBeAirborne(movement, frame.progress) ? [] : measureSupport(frame, gaps);
  return [...measures, ...support, ...measureBalance(movement, frame)];
}
