import type { ReactNode } from 'react';

import type { ImportPreview } from '../../actions/import/preview-import';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-number';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useServices } from '../shell/services-context';
import { confirmDiscard, useDiscardGuard } from '../shell/use-discard-guard';
import { NameMatches } from './name-matches';
import { PreviewSummary } from './preview-summary';
import { SkippedRows } from './skipped-rows';

interface PreviewStepProps {
  preview: ImportPreview;
  hasChangedMatches?: boolean;
  onChange(preview: ImportPreview): void;
  onConfirm(): void;
  onCancel(): void;
}

export function PreviewStep({
  preview,
  hasChangedMatches = false,
  onChange,
  onConfirm,
  onCancel,
}: PreviewStepProps): ReactNode {
  const hasNewWorkouts = preview.workouts.length > 0;
  const { dialogs } = useServices();
  useDiscardGuard(hasChangedMatches);

  async function cancel(): Promise<void> {
    if (!hasChangedMatches || (await confirmDiscard(dialogs))) onCancel();
  }

  return (
    <>
      <Screen>
        <PreviewSummary preview={preview} />
        <SkippedRows rows={preview.skippedRows} />
        <NameMatches
          preview={preview}
          onChange={(name, exercise) =>
            onChange({ ...preview, matches: new Map(preview.matches).set(name, exercise) })
          }
        />
      </Screen>
      <ActionBar>
        <Row>
          <Button
            grow={!hasNewWorkouts}
            label={hasNewWorkouts ? 'Cancel' : 'Done'}
            variant="secondary"
            onPress={cancel}
          />
          {hasNewWorkouts && (
            <Button
              grow
              label={`Import ${formatCount(preview.workouts.length, 'workout')}`}
              onPress={onConfirm}
            />
          )}
        </Row>
      </ActionBar>
    </>
  );
}
