import { once, uniq } from 'es-toolkit';

import { catalogueNames, loadCatalogue } from './catalogue';
import { MUSCLES, type Equipment, type Exercise, type Muscle } from './exercise';
import { matchName } from './match-name';
import { plainName } from './words';

export interface SearchFilters {
  text: string;
  muscle?: Muscle;
  equipment?: Equipment;
}

export type ExerciseSearch = (filters: SearchFilters) => Exercise[];

/** In these texts a space comes before each word, so that a search can match where words start. */
interface Entry {
  exercise: Exercise;
  names: string[];
  namesAndMuscles: string;
}

const MUSCLE_WORDS = new Map(MUSCLES.map((muscle) => [muscle, plainName(muscle)]));

function toEntry(exercise: Exercise): Entry {
  const plainNames = catalogueNames().get(exercise) ?? [plainName(exercise.name)];
  const equipment = exercise.equipment.replace('_', ' ');
  // Neighbouring words also stand joined, for a half-typed "pulld" or "deadl".
  const names = plainNames.map((name) => ` ${name.replace(/ (?=(\S+))/g, '$1 ')} ${equipment}`);
  const muscles = exercise.primaryMuscles.map((muscle) => MUSCLE_WORDS.get(muscle)).join(' ');
  return { exercise, names, namesAndMuscles: `${names.join('')} ${muscles}` };
}

/** Among the lifts that are not common, a shorter name tends to be a more basic one. */
const commonestFirst = once(() => {
  const catalogue = loadCatalogue();
  const place = ({ commonRank, name }: Exercise): number =>
    commonRank ?? catalogue.length + name.length;
  return [...catalogue].sort((first, second) => place(first) - place(second));
});

function findByText(entries: Entry[], text: string): Exercise[] {
  const plain = plainName(text);
  const wordStarts = plain.split(' ').map((word) => ` ${word}`);
  const related = wordStarts.reduce(
    (remaining, start) => remaining.filter((entry) => entry.namesAndMuscles.includes(start)),
    entries,
  );
  const hasEveryWord = (name: string): boolean => wordStarts.every((start) => name.includes(start));
  const muscle = MUSCLES.find((each) => MUSCLE_WORDS.get(each) === plain);
  const closest = related.filter(({ exercise, names }) =>
    muscle ? exercise.primaryMuscles.includes(muscle) : names.some(hasEveryWord),
  );
  const found = closest.concat(related).map((entry) => entry.exercise);
  const exact = matchName(text);
  return uniq(exact ? [exact, ...found] : found);
}

/**
 * The exercise with exactly that name comes first, then those with all the words in one name, then
 * looser matches. Within each group the user's own exercises lead, and the common lifts follow.
 */
export function createExerciseSearch(ownExercises: Exercise[]): ExerciseSearch {
  const exercises = uniq([...ownExercises, ...commonestFirst()]);
  const entries = once(() => exercises.map(toEntry));
  return ({ text, muscle, equipment }) =>
    (text.trim() === '' ? exercises : findByText(entries(), text)).filter(
      (exercise) =>
        (!muscle || exercise.primaryMuscles.includes(muscle)) &&
        (!equipment || exercise.equipment === equipment),
    );
}
