import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { exportBackup } from '../../actions/data/export-backup';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useAction } from '../shell/use-action';
import { useRefresh } from '../shell/use-refresh';
import { RestoreRow } from './restore-row';
import { useDeleteLocalData } from './use-delete-local-data';

export function DataSection(): ReactNode {
  const exportData = useAction('Couldn’t export', exportBackup);
  const { refetch } = useRefresh().recent;
  const deleteData = useDeleteLocalData();
  return (
    <Section title="Your data">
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
        <RestoreRow onRestored={refetch} />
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
