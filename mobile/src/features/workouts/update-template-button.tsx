import type { ReactNode } from 'react';

import type { Services } from '../../actions/services';
import { saveTemplate } from '../../actions/templates/templates';
import { templateFrom, type Template } from '../../domain/templates/template';
import type { Workout } from '../../domain/workouts/workout';
import { Button } from '../../ui/button';
import { useAction } from '../shell/use-action';
import { useTemplate } from '../templates/use-template';

async function askToUpdate(
  services: Services,
  { id, name }: Template,
  workout: Workout,
): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: `Update ${name}?`,
    message: 'Its exercises, sets and weights become those of this workout.',
    confirmLabel: 'Update',
  });
  if (!isConfirmed) return;
  await saveTemplate(services, { ...templateFrom(workout), name }, id);
  services.dialogs.tell('Template updated', `Next time, “${name}” starts from this workout.`);
}

interface UpdateTemplateButtonProps {
  templateId: string;
  workout: Workout;
}

/** Shows only while the template is one of the user's own. */
export function UpdateTemplateButton({
  templateId,
  workout,
}: UpdateTemplateButtonProps): ReactNode {
  const update = useAction('Couldn’t update the template', askToUpdate);
  const { data: template } = useTemplate(templateId);
  if (!template || template.isBuiltIn) return null;
  return (
    <Button
      label="Update template"
      variant="secondary"
      isDisabled={update.isRunning}
      onPress={() => update.run(template, workout)}
    />
  );
}
