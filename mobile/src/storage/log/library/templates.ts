import type { Exercise } from '../../../domain/exercises/exercise';
import { BUILT_IN_TEMPLATES } from '../../../domain/templates/programs';
import type { Template, TemplateItem } from '../../../domain/templates/template';
import type { Log } from '../log';
import { readExercisesById } from './exercises';

export interface ItemWithExercise extends TemplateItem {
  exercise: Exercise;
}

export interface TemplateWithExercises extends Template {
  items: ItemWithExercise[];
}

async function readOwnTemplates(log: Log): Promise<Template[]> {
  const rows = await log
    .selectFrom('templates')
    .selectAll()
    .orderBy('name', (order) => order.collate('nocase'))
    .execute();
  return rows.map((row) => ({ ...row, isBuiltIn: false, items: JSON.parse(row.items) }));
}

/** The user's own by name, and then the built-in ones. */
export async function readTemplates(log: Log): Promise<TemplateWithExercises[]> {
  const templates = [...(await readOwnTemplates(log)), ...BUILT_IN_TEMPLATES];
  const exerciseIds = templates.flatMap(({ items }) => items.map((item) => item.exerciseId));
  const exercises = await readExercisesById(log, exerciseIds);
  return templates.map((template) => ({
    ...template,
    items: template.items.flatMap((item) => {
      const exercise = exercises.get(item.exerciseId);
      return exercise ? { ...item, exercise } : [];
    }),
  }));
}

export async function readTemplate(log: Log, id: string): Promise<TemplateWithExercises | null> {
  return (await readTemplates(log)).find((template) => template.id === id) ?? null;
}

export async function writeTemplate(log: Log, { id, name, items }: Template): Promise<void> {
  const bareItems = items.map(({ exerciseId, restSeconds, superset, sets }) => ({
    exerciseId,
    restSeconds,
    superset,
    sets,
  }));
  await log
    .replaceInto('templates')
    .values({ id, name, items: JSON.stringify(bareItems) })
    .execute();
}

export async function removeTemplate(log: Log, id: string): Promise<void> {
  await log.deleteFrom('templates').where('id', '=', id).execute();
}
