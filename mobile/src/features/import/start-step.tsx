import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format-number';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { Action } from '../shell/use-action';
import { PastImports } from './past-imports';

const EXPORT_STEPS = [
  { app: 'Strong', steps: 'In Settings, choose Export Workouts or Export Data.' },
  { app: 'Hevy', steps: 'In Settings, open Export & Import Data, then Export Workouts.' },
  { app: 'FitNotes', steps: 'In Settings, choose Spreadsheet Export, then Workout Data.' },
];

interface StartStepProps {
  /** How many workouts were imported just now, if any were. */
  importedCount?: number;
  pickFile: Action<[]>;
  onUndone(): void;
}

export function StartStep({ importedCount, pickFile, onUndone }: StartStepProps): ReactNode {
  const hasJustImported = importedCount !== undefined;
  return (
    <Screen>
      {hasJustImported && (
        <Notice
          tone="positive"
          icon="checkmark-circle"
          title={`${formatCount(importedCount, 'workout')} imported`}
          message="They count for records, streaks and Strain, and show as your previous sets."
        >
          <Button label="See workouts" onPress={() => router.dismissTo('/workouts')} />
        </Notice>
      )}
      <Card>
        <Text role="heading" variant="heading">
          Bring your history
        </Text>
        <Text color="textMuted">
          Choose a CSV file from Strong, Hevy or FitNotes. You see a preview first, and you can undo
          the import afterwards.
        </Text>
        <Button
          label="Choose a file"
          icon="document-text-outline"
          variant={hasJustImported ? 'secondary' : 'primary'}
          isBusy={pickFile.isRunning}
          onPress={pickFile.run}
        />
      </Card>
      <PastImports onUndone={onUndone} />
      <Section
        title="Getting the file"
        footnote="Imported workouts stay on this phone. They are not written to its health store or sent to a coach."
      >
        <ListGroup>
          {EXPORT_STEPS.map(({ app, steps }) => (
            <ListRow key={app} title={app} subtitle={steps} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
