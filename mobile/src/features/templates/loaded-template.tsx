import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { TemplateWithExercises } from '../../storage/log/library/templates';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../shell/loaded';
import { useTemplate } from './use-template';

interface LoadedTemplateProps {
  children(template: TemplateWithExercises): ReactNode;
}

/** Reads the template that the route names. */
export function LoadedTemplate({ children }: LoadedTemplateProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTemplate(id);
  const notFound = (
    <EmptyState icon="trash-outline" title="Template not found" message="It has been deleted.">
      <Button label="Browse templates" onPress={() => router.dismissTo('/templates')} />
    </EmptyState>
  );
  return <Loaded query={query}>{(template) => (template ? children(template) : notFound)}</Loaded>;
}
