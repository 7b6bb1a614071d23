import type { Services } from '../../actions/services';
import type { Backup } from '../../domain/backup/backup-schema';
import { localDateAt } from '../../domain/zoned-time';
import { readLogCounts, type LogCounts } from '../../storage/log/belongings';
import { formatCount } from '../../ui/format-number';
import { formatDate } from '../../ui/format-time';

/** Such as "61 workouts, 2 templates and settings". */
function describe({
  workouts,
  templates,
  customExercises,
  bodyEntries,
  bodyGoals,
}: LogCounts): string {
  const counted = [
    workouts > 0 && formatCount(workouts, 'workout'),
    templates > 0 && formatCount(templates, 'template'),
    customExercises > 0 && formatCount(customExercises, 'custom exercise'),
    bodyEntries > 0 && formatCount(bodyEntries, 'body entry', 'body entries'),
    bodyGoals > 0 && formatCount(bodyGoals, 'goal'),
  ].filter(Boolean);
  return counted.length > 0 ? `${counted.join(', ')} and settings` : 'settings only';
}

export async function confirmRestore(
  { log, clock, dialogs }: Services,
  backup: Backup,
): Promise<boolean> {
  const madeOn = formatDate(localDateAt(backup.exportedAtMs, clock.zone()), 'full');
  const inBackup = describe({
    workouts: backup.workouts.length,
    templates: backup.templates.length,
    customExercises: backup.customExercises.length,
    bodyEntries: backup.bodyEntries.length,
    bodyGoals: backup.bodyGoals.length,
  });
  const onPhone = await readLogCounts(log);
  const isLossPossible = Object.values(onPhone).some((count) => count > 0);
  return dialogs.confirm({
    title: `Restore the backup from ${madeOn}?`,
    message: `It holds ${inBackup}.\n\nIt replaces this phone’s ${describe(onPhone)}.`,
    confirmLabel: isLossPossible ? 'Replace' : 'Restore',
    isDestructive: isLossPossible,
  });
}
