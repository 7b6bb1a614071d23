import { once, uniq } from 'es-toolkit';

import { loadCatalogue } from './catalogue';
import { MUSCLES, type Equipment, type Exercise, type Muscle } from './exercise';
import { matchName } from './match-name';
import { MUSCLE_WORDS, searchEntryOf, type SearchEntry } from './search-index';
import { plainName } from './words';

export interface SearchFilters {
  text: string;
  muscle?: Muscle;
  equipment?: Equipment;
}

export type ExerciseSearch = (filters: SearchFilters) => Exercise[];

const MUSCLE_GROUPS = new Map<string, Muscle[]>([
  ['arms', ['biceps', 'triceps', 'forearms']],
  ['back', ['lats', 'upper_back', 'lower_back', 'traps']],
  ['core', ['abs', 'obliques']],
  ['legs', ['quads', 'hamstrings', 'glutes', 'calves', 'adductors', 'abductors']],
  ['shoulders', ['front_delts', 'side_delts', 'rear_delts', 'rotator_cuff']],
]);

/** Among the lifts that are not common, a shorter name tends to be a more basic one. */
const commonestFirst = once(() => {
  const catalogue = loadCatalogue();
  const place = ({ commonRank, name }: Exercise): number =>
    commonRank ?? catalogue.length + name.length;
  return [...catalogue].sort((first, second) => place(first) - place(second));
});

/** Empty unless the whole text names a muscle or a group of them. */
function musclesNamed(text: string): Muscle[] {
  const plain = plainName(text);
  const group = MUSCLE_GROUPS.get(text.trim().toLowerCase());
  return group ?? MUSCLES.filter((muscle) => MUSCLE_WORDS.get(muscle) === plain);
}

function findByText(entries: SearchEntry[], text: string): Exercise[] {
  const wordStarts = plainName(text)
    .split(' ')
    .map((word) => ` ${word}`);
  const related = wordStarts.reduce(
    (remaining, start) => remaining.filter((entry) => entry.namesAndMuscles.includes(start)),
    entries,
  );
  const hasEveryWord = (name: string): boolean => wordStarts.every((start) => name.includes(start));
  const muscles = musclesNamed(text);
  const isNamed = (muscle: Muscle): boolean => muscles.includes(muscle);
  const closest =
    muscles.length > 0
      ? entries.filter(({ exercise }) => exercise.primaryMuscles.some(isNamed))
      : related.filter(({ names }) => names.some(hasEveryWord));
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
  const entries = once(() => exercises.map(searchEntryOf));
  return ({ text, muscle, equipment }) =>
    (text.trim() === '' ? exercises : findByText(entries(), text)).filter(
      (exercise) =>
        (!muscle || exercise.primaryMuscles.includes(muscle)) &&
        (!equipment || exercise.equipment === equipment),
    );
}
