import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteLocalData } from '../../actions/data/delete-local-data';
import { exportBackup } from '../../actions/data/export-backup';
import type { Services } from '../../actions/services';
import { Card } from '../../ui/card';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useAction } from '../shell/use-action';
import { useRestore } from './use-restore';

async function askAndDelete(services: Services): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: 'Delete all local data?',
    message: `Your workouts, templates, body entries, scores and settings are removed from this phone for good. Nothing in ${services.healthStore.name} is changed.`,
    confirmLabel: 'Delete everything',
    isDestructive: true,
  });
  if (isConfirmed) await deleteLocalData(services);
}

export function DataSection(): ReactNode {
  const exportData = useAction('Couldn’t export', exportBackup);
  const restore = useRestore();
  const deleteData = useAction('Couldn’t delete everything', askAndDelete);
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
