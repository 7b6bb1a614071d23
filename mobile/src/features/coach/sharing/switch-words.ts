import type { SharedKind } from '@baseline/contract/shared-items';

export const SWITCH_WORDS: Record<SharedKind, { title: string; subtitle: string }> = {
  session: { title: 'Training sessions', subtitle: 'Workouts you finish while it is on' },
  summary: { title: 'Daily summaries', subtitle: 'Your three scores, with no readings' },
};
