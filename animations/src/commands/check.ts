import { parseArgs } from 'node:util';
import { landmark } from '../body/landmarks';
import type { Landmark } from '../body/landmarks';
import { checkExercise } from '../checks/check-exercise';
import { buildScene, spreadFrames } from '../scene/scene';
import type { Scene } from '../scene/scene';
import { reportProblems, select } from './selection';

const LISTED: Landmark[] = [
  'head',
  'chest',
  'hips',
  'leftElbow',
  'leftHand',
  'rightHand',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
];

function printLandmarks(scene: Scene): void {
  const frames = spreadFrames(scene, Math.max(3, scene.movement.poses.length));
  console.log(`${scene.exercise.id}: left, up and forward, from start to end`);
  for (const name of LISTED) {
    const places = frames.map(({ body }) =>
      landmark(body, name)
        .toArray()
        .map((metres) => metres.toFixed(2).padStart(6))
        .join(''),
    );
    console.log(`  ${name.padEnd(11)}${places.join('  |')}`);
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { where: { type: 'boolean' } },
});
const { posed, chosen } = await select(positionals);
let passed = 0;
for (const entry of chosen) {
  const scene = buildScene(entry);
  const problems = checkExercise(scene, posed);
  if (values.where) printLandmarks(scene);
  if (problems.length > 0) reportProblems(entry.exercise.id, problems);
  else passed++;
}
console.log(`${passed} of ${chosen.length} pass.`);
