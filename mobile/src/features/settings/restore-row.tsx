import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { readBackup } from '../../actions/data/read-backup';
import { restoreBackup } from '../../actions/data/restore-backup';
import type { Services } from '../../actions/services';
import type { PickedFile } from '../../ports/files';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { SPACE } from '../../ui/tokens';
import { useAction } from '../shell/use-action';
import { confirmRestore } from './confirm-restore';

export function RestoreRow({ onRestored }: { onRestored(): void }): ReactNode {
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);

  async function restoreFrom(services: Services, file: PickedFile): Promise<void> {
    const backup = await readBackup(services, file, (fraction) =>
      setProgress({ label: 'Checking the backup', fraction }),
    );
    if (!(await confirmRestore(services, backup))) return;
    await restoreBackup(services, backup, (fraction) =>
      setProgress({ label: 'Restoring', fraction }),
    );
    onRestored();
    services.dialogs.tell('Backup restored', 'Your scores are being worked out again.');
  }

  const restore = useAction('Nothing was restored', async (services) => {
    const file = await services.files.pick();
    if (file) await restoreFrom(services, file).finally(() => setProgress(null));
  });
  return (
    <>
      <ListRow
        icon="time-outline"
        title="Restore a backup"
        subtitle={progress?.label ?? 'From a file exported by Baseline'}
        isBusy={restore.isRunning}
        onPress={restore.run}
      />
      {progress && (
        <View style={{ paddingBottom: SPACE.large }}>
          <ProgressBar {...progress} />
        </View>
      )}
    </>
  );
}
