import { once } from 'es-toolkit';

import { catalogueNames, loadCatalogue } from './catalogue';
import { MUSCLES, type Exercise } from './exercise';
import { knownNamesByMovement } from './match-name';
import { plainName } from './words';

/** In these texts a space comes before each word, so that a search can match where words start. */
export interface SearchEntry {
  exercise: Exercise;
  names: string[];
  namesAndMuscles: string;
}

export const MUSCLE_WORDS = new Map(MUSCLES.map((muscle) => [muscle, plainName(muscle)]));

function toEntry(exercise: Exercise): SearchEntry {
  const { name, aliases, primaryMuscles } = exercise;
  const plainNames = catalogueNames().get(exercise) ?? [plainName(name)];
  const equipment = exercise.equipment.replace('_', ' ');
  // Neighbouring words also stand joined, for a half-typed "pulld" or "deadl".
  const names = plainNames.map((plain) => ` ${plain.replace(/ (?=(\S+))/g, '$1 ')} ${equipment}`);
  const muscles = primaryMuscles.map((muscle) => MUSCLE_WORDS.get(muscle)).join(' ');
  // A half-typed "rd" or "calv" is not yet a word that `plainName` respells.
  const asWritten = [name, ...aliases, ...primaryMuscles].join(' ').toLowerCase();
  return { exercise, names, namesAndMuscles: `${names.join('')} ${muscles} ${asWritten}` };
}

const catalogueEntries = once(
  () => new Map(loadCatalogue().map((exercise) => [exercise, toEntry(exercise)])),
);

export function searchEntryOf(exercise: Exercise): SearchEntry {
  return catalogueEntries().get(exercise) ?? toEntry(exercise);
}

/** Does ahead of time the work that the first typed letter would otherwise wait for. */
export function indexCatalogue(): void {
  catalogueEntries();
  knownNamesByMovement();
}
