import { useState } from 'react';

import { readBackup, restoreBackup } from '../../actions/data/restore-backup';
import type { Services } from '../../actions/services';
import type { Backup } from '../../domain/backup/backup-schema';
import { localDateAt } from '../../domain/zoned-time';
import type { PickedFile } from '../../ports/files';
import { readLogCounts, type LogCounts } from '../../storage/log/belongings';
import { formatCount } from '../../ui/format-number';
import { formatDate } from '../../ui/format-time';
import { useAction, type Action } from '../shell/use-action';
import { useRefresh } from '../shell/use-refresh';

interface Progress {
  label: string;
  fraction: number;
}

function describe({ workouts, templates, customExercises, bodyEntries }: LogCounts): string {
  return [
    formatCount(workouts, 'workout'),
    formatCount(templates, 'template'),
    formatCount(customExercises, 'custom exercise'),
    formatCount(bodyEntries, 'body entry', 'body entries'),
  ].join(', ');
}

async function confirmReplacing(
  { log, clock, dialogs }: Services,
  backup: Backup,
): Promise<boolean> {
  const madeOn = formatDate(localDateAt(backup.exportedAtMs, clock.zone()), 'full');
  const inBackup = describe({
    workouts: backup.workouts.length,
    templates: backup.templates.length,
    customExercises: backup.customExercises.length,
    bodyEntries: backup.bodyEntries.length,
  });
  const onPhone = describe(await readLogCounts(log));
  return dialogs.confirm({
    title: 'Replace your data with this backup?',
    message: `The backup from ${madeOn} holds ${inBackup}.\n\nIt replaces this phone’s ${onPhone}, goals and settings.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

export function useRestore(): Action<[]> & { progress: Progress | null } {
  const [progress, setProgress] = useState<Progress | null>(null);
  const { refetch } = useRefresh().recent;

  async function restoreFrom(services: Services, file: PickedFile): Promise<void> {
    const backup = await readBackup(services, file, (fraction) =>
      setProgress({ label: 'Checking the backup', fraction }),
    );
    if (!(await confirmReplacing(services, backup))) return;
    await restoreBackup(services, backup, (fraction) =>
      setProgress({ label: 'Restoring', fraction }),
    );
    void refetch();
    services.dialogs.tell('Backup restored', 'Your scores are being worked out again.');
  }

  const action = useAction('Couldn’t restore', async (services) => {
    const file = await services.files.pick();
    if (file) await restoreFrom(services, file).finally(() => setProgress(null));
  });
  return { ...action, progress };
}
