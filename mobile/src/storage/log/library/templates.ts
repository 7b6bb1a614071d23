import type { Exercise } from '../../../domain/exercises/exercise';
import { BUILT_IN_TEMPLATES } from '../../../domain/templates/programs';
import type { Template } from '../../../domain/templates/template';
import type { Log } from '../log';
import { readExercisesById } from './exercises';

export interface TemplateLibrary {
  /** The user's own by name, and then the built-in ones. */
  templates: Template[];
  /** Every exercise in them, by id. */
  exercises: Map<string, Exercise>;
}

export async function readOwnTemplates(log: Log): Promise<Template[]> {
  const rows = await log
    .selectFrom('templates')
    .selectAll()
    .orderBy('name', (order) => order.collate('nocase'))
    .execute();
  return rows.map((row) => ({ ...row, isBuiltIn: false, items: JSON.parse(row.items) }));
}

export async function readTemplateLibrary(log: Log): Promise<TemplateLibrary> {
  const templates = [...(await readOwnTemplates(log)), ...BUILT_IN_TEMPLATES];
  const exerciseIds = templates.flatMap(({ items }) => items.map((item) => item.exerciseId));
  return { templates, exercises: await readExercisesById(log, exerciseIds) };
}

export async function writeTemplate(log: Log, { id, name, items }: Template): Promise<void> {
  await log
    .replaceInto('templates')
    .values({ id, name, items: JSON.stringify(items) })
    .execute();
}

export async function removeTemplate(log: Log, id: string): Promise<void> {
  await log.deleteFrom('templates').where('id', '=', id).execute();
}
