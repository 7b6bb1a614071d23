import type { ReactNode } from 'react';

import { deleteAccount, signOut } from '../../../actions/coaching/account';
import type { Coaching } from '../../../actions/coaching/read-coaching';
import type { Services } from '../../../actions/services';
import { formatCount } from '../../../ui/format-number';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useAction } from '../../shell/use-action';

function signOutWarning({ coaches, outbox }: Coaching): string | null {
  const left = coaches.filter((coach) => coach.status === 'left');
  if (left.length > 0) {
    const names = left.map((coach) => coach.coachDisplayName).join(' and ');
    return `Your request to leave ${names} has not been sent yet. If you sign out now, you stay joined and what you shared is not erased.`;
  }
  if (outbox.waiting === 0) return null;
  return `${formatCount(outbox.waiting, 'update')} still waiting to be sent will be dropped. Your workouts stay on this phone.`;
}

async function askAndSignOut(services: Services, coaching: Coaching): Promise<void> {
  const warning = signOutWarning(coaching);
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

export function AccountSection({ coaching }: { coaching: Coaching }): ReactNode {
  const signingOut = useAction('Couldn’t sign out', askAndSignOut);
  const deleting = useAction('Couldn’t delete your account', askAndDeleteAccount);
  return (
    <Section title="Account" footnote={`Signed in as ${coaching.email}`}>
      <ListGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => signingOut.run(coaching)} />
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
