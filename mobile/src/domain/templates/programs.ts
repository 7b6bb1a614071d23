import { NO_VALUES, type LoggedSet } from '../workouts/workout';
import programs from './programs.json';
import type { Template, TemplateItem } from './template';

/** Built-in templates that are meant to be done in turn. */
export interface Program {
  name: string;
  schedule: string;
  templates: Template[];
}

interface ProgramItem {
  id: string;
  sets: number;
  reps?: number;
  seconds?: number;
  restSeconds: number;
  superset?: number;
}

function toItem(item: ProgramItem): TemplateItem {
  const { id, sets, restSeconds, reps = null, seconds = null, superset = null } = item;
  const set: LoggedSet = { kind: 'working', ...NO_VALUES, reps, seconds };
  return { exerciseId: id, restSeconds, superset, sets: Array(sets).fill(set) };
}

export const PROGRAMS: Program[] = programs.map((program) => ({
  ...program,
  templates: program.templates.map((template) => ({
    ...template,
    isBuiltIn: true,
    items: template.items.map(toItem),
  })),
}));

export const BUILT_IN_TEMPLATES = PROGRAMS.flatMap((program) => program.templates);
