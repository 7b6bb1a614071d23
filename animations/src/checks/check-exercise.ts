import type { Equipment } from '../catalogue/schema';
import type { PosedExercise, Scene } from '../scene/scene';
import { pictureProblems, poseProblems } from './check-scene';
import { duplicateProblems } from './duplicates';

/** These come in too many forms to be known by name. */
const ANY_GEAR: Equipment[] = ['machine', 'cardio_machine', 'other'];

function equipmentProblems({
  exercise: { equipment },
  movement: { gear },
}: PosedExercise): string[] {
  const isShown = gear.some(
    ({ name }) => ANY_GEAR.includes(equipment) || name.startsWith(equipment),
  );
  if (isShown || equipment === 'body_weight') return [];
  return [
    `equipment: no ${equipment} is shown. Add one, or start your own load's name with "${equipment}".`,
  ];
}

/** Every automatic check. Each problem starts with the name of the check that found it. */
export function checkExercise(scene: Scene, all: PosedExercise[]): string[] {
  return [
    ...equipmentProblems(scene),
    ...poseProblems(scene),
    ...pictureProblems(scene),
    ...duplicateProblems(scene, all),
  ];
}
