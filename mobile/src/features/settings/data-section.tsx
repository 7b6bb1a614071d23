import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { exportBackup } from '../../actions/data/export-backup';
import { Card } from '../../ui/card';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useAction } from '../shell/use-action';
import { useDeleteLocalData } from './use-delete-local-data';
import { useRestore } from './use-restore';

export function DataSection(): ReactNode {
  const exportData = useAction('Couldn’t export', exportBackup);
  const restore = useRestore();
  const deleteData = useDeleteLocalData();
  return (
    <Section title="Your data">
      {restore.progress && (
        <Card>
          <Text variant="label">{restore.progress.label}</Text>
          <ProgressBar {...restore.progress} />
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon="download-outline"
          title="Import workouts"
          subtitle="From Strong, Hevy or FitNotes"
          onPress={() => router.push('/import')}
        />
        <ListRow
          icon="share-outline"
          title="Export data"
          subtitle="Everything you made, and your scores, as one file"
          isBusy={exportData.isRunning}
          onPress={exportData.run}
        />
        <ListRow
          icon="time-outline"
          title="Restore a backup"
          subtitle="From a file that you exported"
          isBusy={restore.isRunning}
          onPress={restore.run}
        />
        <ListRow
          icon="trash-outline"
          title="Delete all local data"
          isDestructive
          isBusy={deleteData.isRunning}
          onPress={deleteData.run}
        />
      </ListGroup>
    </Section>
  );
}
