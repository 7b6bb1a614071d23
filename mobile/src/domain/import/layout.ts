import type { WeightUnit } from '../units';
import { byKeyword, METRES_BY_KEYWORD, toKeyword, WEIGHT_UNIT_KEYWORDS } from './keywords';

/** What Strong (in English and French), Hevy and FitNotes call each column. */
const HEADINGS = {
  workoutNumber: 'workout',
  start: 'date starttime',
  end: 'endtime',
  duration: 'duration workoutduration duree',
  durationSeconds: 'durationsec dureesec',
  title: 'workoutname title nomdelentrainement',
  workoutNotes: 'workoutnotes description notesdentrainement',
  exercise: 'exercisename exercisetitle exercise nomdelexercice',
  notes: 'notes exercisenotes comment',
  superset: 'supersetid',
  kind: 'setorder settype ordredelaserie',
  weight: 'weight poids',
  weightUnit: 'weightunit',
  reps: 'reps',
  distance: 'distance',
  distanceUnit: 'distanceunit',
  seconds: 'seconds durationseconds secondes',
  time: 'time',
  rpe: 'rpe',
};

/** FitNotes 2 has a weight column for each unit, and may fill either. */
export type Column = keyof typeof HEADINGS | 'otherWeight';

const COLUMNS_BY_HEADING = byKeyword(Object.entries(HEADINGS) as [Column, string][]);
/** The oldest Strong files have the unit alone as the heading. */
const WORD_BEFORE_UNIT = /^(weight|poids|distance)/;

type Source = 'Strong' | 'Hevy' | 'FitNotes' | 'FitNotes 2';

export interface Layout {
  /** The app that wrote the file. */
  source: Source;
  /** Where each column stands in a row. */
  places: Partial<Record<Column, number>>;
  /** The units that the headings name. */
  weightUnit?: WeightUnit;
  otherWeightUnit?: WeightUnit;
  metresPerDistance?: number;
}

function sourceOf(keywords: string[]): Source {
  if (keywords.includes('exercisetitle')) return 'Hevy';
  if (!keywords.includes('exercise')) return 'Strong';
  return keywords.includes('kind') ? 'FitNotes 2' : 'FitNotes';
}

/** Of two columns with one meaning, the first is read. */
export function layoutByHeadings(headings: string[]): Layout {
  const keywords = headings.map(toKeyword);
  const places: Layout['places'] = {};
  const layout: Layout = { source: sourceOf(keywords), places };
  keywords.forEach((keyword, place) => {
    const unit = keyword.replace(WORD_BEFORE_UNIT, '');
    const weightUnit = WEIGHT_UNIT_KEYWORDS.get(unit);
    const metres = METRES_BY_KEYWORD.get(unit);
    const column = COLUMNS_BY_HEADING.get(keyword);
    if (column) {
      places[column] ??= place;
    } else if (metres && places.distance === undefined) {
      places.distance = place;
      layout.metresPerDistance = metres;
    } else if (weightUnit && places.weight === undefined) {
      places.weight = place;
      layout.weightUnit = weightUnit;
    } else if (weightUnit) {
      places.otherWeight = place;
      layout.otherWeightUnit = weightUnit;
    }
  });
  return layout;
}

export function namesNoUnit({ weightUnit, places }: Layout): boolean {
  return weightUnit === undefined && places.weightUnit === undefined;
}
