import { leaveAllCoaches } from '../../actions/coaching/coaches';
import { deleteLocalData } from '../../actions/data/delete-local-data';
import type { Services } from '../../actions/services';
import { readCoaches } from '../../storage/log/coaching/links';
import { useAction, type Action } from '../shell/use-action';

const FAILURE_TITLE = 'Couldn’t delete everything';

function confirmDeleting({ dialogs, healthStore }: Services): Promise<boolean> {
  return dialogs.confirm({
    title: 'Delete all local data?',
    message: `Your workouts, templates, body entries, scores, settings and sign-ins are removed from this phone for good. Nothing in ${healthStore.name} is changed.`,
    confirmLabel: 'Delete everything',
    isDestructive: true,
  });
}

/** A Leave that has not been sent yet counts too, since deleting would drop it. */
async function isJoinedOnServer({ log }: Services): Promise<boolean> {
  return (await readCoaches(log)).some((coach) => coach.status !== 'ended');
}

export function useDeleteLocalData(): Action<[]> {
  const deleteData = useAction(FAILURE_TITLE, deleteLocalData);
  const leaveFirst = useAction('Nothing was deleted', async (services) => {
    await leaveAllCoaches(services);
    deleteData.run();
  });

  const ask = useAction(FAILURE_TITLE, async (services) => {
    if (!(await confirmDeleting(services))) return;
    if (!(await isJoinedOnServer(services))) return deleteData.run();

    services.dialogs.showMenu({
      title: 'Leave your coaches first?',
      message: 'Leaving erases what they were sent. If you stay joined, they keep it.',
      items: [
        { label: 'Leave and delete', isDestructive: true, onPress: leaveFirst.run },
        { label: 'Stay joined and delete', isDestructive: true, onPress: deleteData.run },
      ],
    });
  });
  return { run: ask.run, isRunning: leaveFirst.isRunning || deleteData.isRunning };
}
