import type { Template, TemplateDraft } from '../../domain/templates/template';
import { removeTemplate, writeTemplate } from '../../storage/log/library/templates';
import type { Services } from '../services';

/** Creates the template or, given the id of one of the user's own, replaces that one. */
export async function saveTemplate(
  services: Services,
  { name, items }: TemplateDraft,
  id: string = services.newId(),
): Promise<Template> {
  const template = { id, name, items, isBuiltIn: false };
  await writeTemplate(services.log, template);
  services.changes.announce('templates');
  return template;
}

export function duplicateTemplate(services: Services, template: Template): Promise<Template> {
  return saveTemplate(services, { name: `${template.name} copy`, items: template.items });
}

export async function deleteTemplate(services: Services, id: string): Promise<void> {
  await removeTemplate(services.log, id);
  services.changes.announce('templates');
}
