import type { ReactNode } from 'react';

import type { SetKind } from '../../../domain/workouts/workout';
import { Text } from '../../../ui/text';
import type { ColorRole } from '../../../ui/tokens';
import { MAX_TABLE_FONT_SCALE } from './columns';

const KIND_COLORS: Record<SetKind, ColorRole> = {
  warmup: 'warning',
  working: 'text',
  drop: 'textMuted',
  failure: 'negative',
};

export function SetMark({ kind, mark }: { kind: SetKind; mark: string }): ReactNode {
  return (
    <Text variant="strong" color={KIND_COLORS[kind]} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
      {mark}
    </Text>
  );
}
