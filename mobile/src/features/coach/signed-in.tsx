import type { ReactNode } from 'react';

import type { Coaching } from '../../actions/coaching/read-coaching';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { AccountSection } from './account/account-section';
import { JoinForm } from './join-form';
import { NextPlans } from './plans/next-plans';
import { CoachCard } from './sharing/coach-card';
import { SharingLinks } from './sharing/sharing-links';
import type { CoachingSync } from './use-coaching-sync';

interface SignedInProps {
  coaching: Coaching;
  sync: CoachingSync;
  onSignIn(): void;
}

export function SignedIn({ coaching, sync, onSignIn }: SignedInProps): ReactNode {
  const { coaches, isExpired } = coaching;
  const isJoined = coaches.some((coach) => coach.status === 'active');
  return (
    <>
      {isExpired && (
        <Notice
          title="Your sign-in has expired"
          message="Whatever is waiting is kept, and is sent once you sign in."
        >
          <Button label="Sign in again" onPress={onSignIn} />
        </Notice>
      )}
      {sync.hasFailed && !isExpired && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title="Can’t reach the coaching service"
          message="Your plans and switches still work. Pull down to try again."
        />
      )}
      {isJoined && <NextPlans plans={coaching.nextPlans} planCount={coaching.planCount} />}
      {coaches.length > 0 && (
        <Section title={coaches.length === 1 ? 'Your coach' : 'Your coaches'}>
          {coaches.map((coach) => (
            <CoachCard key={coach.coachId} coach={coach} />
          ))}
          <SharingLinks outbox={coaching.outbox} />
        </Section>
      )}
      {!isExpired && <JoinForm isFirstCoach={!isJoined} onJoined={sync.start} />}
      <AccountSection coaching={coaching} />
    </>
  );
}
