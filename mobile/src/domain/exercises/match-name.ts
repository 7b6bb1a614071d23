import { groupBy, once, uniq } from 'es-toolkit';

import { catalogueNames } from './catalogue';
import type { Exercise } from './exercise';
import { splitName, type NamedEquipment, type NameParts } from './name-parts';
import { inUsualWords } from './synonyms';
import { plainName } from './words';

interface KnownName extends NameParts {
  exercise: Exercise;
  name: string;
}

export const knownNamesByMovement = once(() => {
  const knownNames = [...catalogueNames()].flatMap(([exercise, names]) =>
    names.map((name): KnownName => ({ exercise, name, ...splitName(inUsualWords(name)) })),
  );
  return new Map(Object.entries(groupBy(knownNames, (known) => known.movement)));
});

function uses(exercise: Exercise, equipment: NamedEquipment): boolean {
  return exercise.equipment === (equipment === 'weighted' ? 'body_weight' : equipment);
}

/** "Lat Pulldown (Cable)" may say more than "Lat Pulldown". "Curl" may not say less than "Cable Curl". */
function hasSameEquipment(known: KnownName, wanted: NamedEquipment[]): boolean {
  return (
    known.equipment.every((equipment) => wanted.includes(equipment)) &&
    wanted.every(
      (equipment) => known.equipment.includes(equipment) || uses(known.exercise, equipment),
    )
  );
}

/** By custom "Chest Fly" is the machine. That holds for those very words, not for "Fly" as well. */
function leavesEquipmentOpen({ exercise }: KnownName, wanted: NamedEquipment[]): boolean {
  const isNamedByEquipment = splitName(plainName(exercise.name)).equipment.length > 0;
  return isNamedByEquipment && wanted.every((equipment) => equipment === 'weighted');
}

function onlyExerciseOf(knownNames: KnownName[]): Exercise | undefined {
  const exercises = uniq(knownNames.map((known) => known.exercise));
  return exercises.length === 1 ? exercises[0] : undefined;
}

/**
 * The built-in exercise with the same movement and the same equipment. Every word must be accounted
 * for, and a name that could be either of two exercises matches neither.
 */
export function matchName(name: string): Exercise | undefined {
  const plain = plainName(name);
  const { movement, equipment } = splitName(inUsualWords(plain));
  const sameMeaning = (knownNamesByMovement().get(movement) ?? []).filter((known) =>
    hasSameEquipment(known, equipment),
  );
  const sameWords = sameMeaning.filter(
    (known) =>
      known.equipment.length === equipment.length &&
      splitName(known.name).movement === splitName(plain).movement,
  );
  const sameOrder = sameWords.filter((known) => known.name === plain);
  const synonyms = sameMeaning.filter((known) => !leavesEquipmentOpen(known, equipment));
  return onlyExerciseOf(sameOrder) ?? onlyExerciseOf(sameWords) ?? onlyExerciseOf(synonyms);
}
