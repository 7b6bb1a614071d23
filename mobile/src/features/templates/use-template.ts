import type { UseQueryResult } from '@tanstack/react-query';

import { readTemplate, type TemplateWithExercises } from '../../storage/log/library/templates';
import { useStored } from '../shell/use-stored';

export function useTemplate(id: string): UseQueryResult<TemplateWithExercises | null> {
  return useStored({
    key: ['template', id],
    topics: ['templates', 'exercises'],
    read: ({ log }) => readTemplate(log, id),
  });
}
