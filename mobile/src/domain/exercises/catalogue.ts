import { once } from 'es-toolkit';

import type { Exercise } from './exercise';
import { plainName } from './words';

/** The built-in exercises. The file is large, so it is first loaded when something needs it. */
export function loadCatalogue(): Exercise[] {
  return require('../../../assets/exercises.json');
}

const catalogueById = once(
  () => new Map(loadCatalogue().map((exercise) => [exercise.id, exercise])),
);

export function findInCatalogue(id: string): Exercise | undefined {
  return catalogueById().get(id);
}

/** Each built-in exercise's name and aliases, in plain words. */
export const catalogueNames = once(
  () =>
    new Map(
      loadCatalogue().map((exercise) => [
        exercise,
        [exercise.name, ...exercise.aliases].map(plainName),
      ]),
    ),
);
