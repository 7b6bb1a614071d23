import type { ReactNode } from 'react';

import { deleteAccount, signOut } from '../../../actions/coaching/account';
import type { Services } from '../../../actions/services';
import { readCoaches } from '../../../storage/log/coaching/links';
import { readWaitingCounts } from '../../../storage/log/coaching/waiting';
import { formatCount } from '../../../ui/format-number';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useAction } from '../../shell/use-action';

async function readSignOutWarning({ log }: Services): Promise<string | null> {
  const left = (await readCoaches(log)).filter((coach) => coach.status === 'left');
  if (left.length > 0) {
    const names = left.map((coach) => coach.coachDisplayName).join(' and ');
    return `Your request to leave ${names} has not been sent yet. If you sign out now, you stay joined and what you shared is not erased.`;
  }
  const { waiting } = await readWaitingCounts(log);
  if (waiting === 0) return null;
  return `${formatCount(waiting, 'update')} still waiting to be sent will be dropped. Your workouts stay on this phone.`;
}

async function askAndSignOut(services: Services): Promise<void> {
  const warning = await readSignOutWarning(services);
  const isConfirmed = await services.dialogs.confirm({
    title: 'Sign out?',
    message: warning ?? 'Sharing stops. You stay joined, and your workouts stay on this phone.',
    confirmLabel: 'Sign out',
    isDestructive: warning !== null,
  });
  if (isConfirmed) await signOut(services);
}

async function askAndDeleteAccount(services: Services): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: 'Delete your account?',
    message:
      'You leave every coach. Your email address, your plans and all that you shared are erased from the coaching service. Your workouts stay on this phone.',
    confirmLabel: 'Delete account',
    isDestructive: true,
  });
  if (isConfirmed) await deleteAccount(services);
}

export function AccountSection({ email }: { email: string }): ReactNode {
  const signingOut = useAction('Couldn’t sign out', askAndSignOut);
  const deleting = useAction('Couldn’t delete your account', askAndDeleteAccount);
  return (
    <Section title="Account" footnote={`Signed in as ${email}`}>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          trailing={false}
          onPress={signingOut.run}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          isBusy={deleting.isRunning}
          onPress={deleting.run}
        />
      </ListGroup>
    </Section>
  );
}
