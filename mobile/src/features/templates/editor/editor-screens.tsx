import type { ReactNode } from 'react';

import { Screen } from '../../../ui/screen';
import { LoadedTemplate } from '../loaded-template';
import { TemplateForm } from './template-form';

export function NewTemplateScreen(): ReactNode {
  return (
    <Screen>
      <TemplateForm />
    </Screen>
  );
}

export function EditTemplateScreen(): ReactNode {
  return (
    <Screen>
      <LoadedTemplate>{(template) => <TemplateForm template={template} />}</LoadedTemplate>
    </Screen>
  );
}
