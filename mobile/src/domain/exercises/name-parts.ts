import type { Equipment } from './exercise';

/** "Weighted" names no tool: it is a body-weight exercise with any load added. */
export type NamedEquipment = Equipment | 'weighted';

/** A phrase comes before any shorter one that it starts with. */
const EQUIPMENT_PHRASES: Record<string, NamedEquipment> = {
  band: 'band',
  'resistance band': 'band',
  barbell: 'barbell',
  'body weight': 'body_weight',
  'cable machine': 'cable',
  cable: 'cable',
  dumbbell: 'dumbbell',
  'ez barbell': 'ez_bar',
  'ez bar': 'ez_bar',
  ez: 'ez_bar',
  kettlebell: 'kettlebell',
  landmine: 'landmine',
  machine: 'machine',
  'medicine ball': 'medicine_ball',
  'med ball': 'medicine_ball',
  sled: 'sled',
  'smith machine': 'smith_machine',
  smith: 'smith_machine',
  'stability ball': 'stability_ball',
  'exercise ball': 'stability_ball',
  'swiss ball': 'stability_ball',
  suspension: 'suspension',
  'trap bar': 'trap_bar',
  'hex bar': 'trap_bar',
  weighted: 'weighted',
};

const EQUIPMENT_PHRASE = new RegExp(`\\b(?:${Object.keys(EQUIPMENT_PHRASES).join('|')})\\b`, 'g');
const DIRECTION = /\b(low|high|up|down) to (low|high|up|down)\b/;
const FILLERS = new Set(['', 'and', 'on', 'the', 'with']);

export interface NameParts {
  /** The other words, sorted, because each app puts them in an order of its own. */
  movement: string;
  equipment: NamedEquipment[];
}

/** Takes a name as `plainName` gives it. */
export function splitName(name: string): NameParts {
  const phrases = name.match(EQUIPMENT_PHRASE) ?? [];
  const words = name.replace(EQUIPMENT_PHRASE, '').replace(DIRECTION, '$1-to-$2').split(' ');
  return {
    movement: [...new Set(words)]
      .filter((word) => !FILLERS.has(word))
      .sort()
      .join(' '),
    equipment: phrases.flatMap((phrase) => EQUIPMENT_PHRASES[phrase] ?? []),
  };
}
