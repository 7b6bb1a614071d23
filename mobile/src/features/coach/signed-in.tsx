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

interface SignedInProps {
  coaching: Coaching;
  onJoined(): void;
  onSignIn(): void;
}

export function SignedIn({ coaching, onJoined, onSignIn }: SignedInProps): ReactNode {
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
      {isJoined && <NextPlans plans={coaching.nextPlans} planCount={coaching.planCount} />}
      {coaches.length > 0 && (
        <Section title={coaches.length === 1 ? 'Your coach' : 'Your coaches'}>
          {coaches.map((coach) => (
            <CoachCard key={coach.coachId} coach={coach} />
          ))}
          <SharingLinks outbox={coaching.outbox} />
        </Section>
      )}
      {!isExpired && <JoinForm isFirstCoach={!isJoined} onJoined={onJoined} />}
      <AccountSection email={coaching.email} />
    </>
  );
}
