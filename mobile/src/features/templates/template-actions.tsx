import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteTemplate, duplicateTemplate } from '../../actions/templates/templates';
import type { Template } from '../../domain/templates/template';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useAction } from '../shell/use-action';

export function TemplateActions({ template }: { template: Template }): ReactNode {
  const { id, name, isBuiltIn } = template;
  const duplicate = useAction('Couldn’t duplicate the template', async (services) => {
    const copy = await duplicateTemplate(services, template);
    router.replace(`/templates/${copy.id}`);
  });
  const remove = useAction('Couldn’t delete the template', async (services) => {
    const isConfirmed = await services.dialogs.confirm({
      title: `Delete ${name}?`,
      message: 'Workouts that you started from it stay in your log.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTemplate(services, id);
    router.back();
  });

  return (
    <ListGroup>
      {!isBuiltIn && (
        <ListRow
          icon="create-outline"
          title="Edit template"
          onPress={() => router.navigate(`/templates/edit/${id}`)}
        />
      )}
      <ListRow
        icon="copy-outline"
        title={isBuiltIn ? 'Duplicate to edit' : 'Duplicate template'}
        isBusy={duplicate.isRunning}
        onPress={duplicate.run}
      />
      {!isBuiltIn && (
        <ListRow isDestructive icon="trash-outline" title="Delete template" onPress={remove.run} />
      )}
    </ListGroup>
  );
}
