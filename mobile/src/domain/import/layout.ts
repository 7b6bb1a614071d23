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

export type Column = keyof typeof HEADINGS;

const COLUMNS_BY_HEADING = byKeyword(Object.entries(HEADINGS) as [Column, string][]);
const HEADING_WITH_UNIT = /^(weight|poids|distance)(?!unit)(.+)$/;

export interface Layout {
  /** The app that wrote the file. */
  source: string;
  /** Where each column stands in a row. */
  places: Partial<Record<Column, number>>;
  /** The units that the headings name. */
  weightUnit?: WeightUnit;
  metresPerDistance?: number;
}

function sourceOf(keywords: string[]): string {
  if (keywords.includes('exercisetitle')) return 'Hevy';
  return keywords.includes('exercise') ? 'FitNotes' : 'Strong';
}

/** Of two columns with one meaning, such as a weight in each unit, the first is read. */
export function layoutByHeadings(headings: string[]): Layout {
  const keywords = headings.map(toKeyword);
  const layout: Layout = { source: sourceOf(keywords), places: {} };
  keywords.forEach((keyword, place) => {
    const [, heading = keyword, unit = ''] = HEADING_WITH_UNIT.exec(keyword) ?? [];
    const weightUnit = WEIGHT_UNIT_KEYWORDS.get(unit);
    const metres = METRES_BY_KEYWORD.get(unit);
    const column = COLUMNS_BY_HEADING.get(weightUnit || metres ? heading : keyword);
    if (!column || column in layout.places) return;

    layout.places[column] = place;
    layout.weightUnit ??= weightUnit;
    layout.metresPerDistance ??= metres;
  });
  return layout;
}

export function namesNoUnit({ weightUnit, places }: Layout): boolean {
  return weightUnit === undefined && places.weightUnit === undefined;
}
