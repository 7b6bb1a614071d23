import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { ImportPreview } from '../../actions/import/preview-import';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-number';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Separator } from '../../ui/separator';
import { SPACE } from '../../ui/tokens';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { NameMatches } from './name-matches';
import { PreviewSummary } from './preview-summary';
import { SkippedRows } from './skipped-rows';

interface PreviewStepProps {
  preview: ImportPreview;
  onChange(preview: ImportPreview): void;
  onConfirm(): void;
  onCancel(): void;
}

export function PreviewStep({
  preview,
  onChange,
  onConfirm,
  onCancel,
}: PreviewStepProps): ReactNode {
  const hasNewWorkouts = preview.workouts.length > 0;
  useDiscardGuard(hasNewWorkouts);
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
      <Separator />
      <SafeAreaView edges={['bottom']} style={{ padding: SPACE.medium }}>
        <Row>
          <Button grow={!hasNewWorkouts} label="Cancel" variant="secondary" onPress={onCancel} />
          {hasNewWorkouts && (
            <Button
              grow
              label={`Import ${formatCount(preview.workouts.length, 'workout')}`}
              onPress={onConfirm}
            />
          )}
        </Row>
      </SafeAreaView>
    </>
  );
}
