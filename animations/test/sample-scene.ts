import type { Exercise } from '../src/catalogue/schema';
import { buildScene } from '../src/scene/scene';
import { follow } from '../src/vocabulary/recipe';
import type { Recipe } from '../src/vocabulary/recipe';

const SAMPLE: Exercise = {
  id: 'sample',
  name: 'Sample',
  aliases: [],
  primaryMuscles: ['chest', 'quads'],
  secondaryMuscles: [],
  equipment: 'body_weight',
  logging: 'weight_reps',
  bodyWeightShare: 0,
  steps: [],
  commonRank: null,
};

export function sceneOf(recipe: Recipe, facts: Partial<Exercise> = {}) {
  return buildScene({ exercise: { ...SAMPLE, ...facts }, movement: follow(recipe) });
}

export function bodiesOf(recipe: Recipe) {
  return sceneOf(recipe).frames.map(({ body }) => body);
}
