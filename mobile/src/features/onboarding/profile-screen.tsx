import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { finishOnboarding } from '../../actions/settings/finish-onboarding';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { parseTypedNumber } from '../../domain/typed-number';
import { Button } from '../../ui/button';
import { ProfileFields, useProfileForm } from '../settings/profile-fields';
import { RestoreOffer } from '../settings/restore-offer';
import { useAction } from '../shell/use-action';
import { OnboardingStep } from './onboarding-step';

export function ProfileScreen(): ReactNode {
  const { birthYear } = useLocalSearchParams<{ birthYear?: string }>();
  const { control, handleSubmit } = useProfileForm({
    ...DEFAULT_SETTINGS,
    birthYear: parseTypedNumber(birthYear ?? ''),
  });
  const finish = useAction('Couldn’t save your settings', finishOnboarding);
  return (
    <OnboardingStep
      step={3}
      title="About you"
      introduction="You can change these later in Settings."
      footer={
        <Button
          label="See my scores"
          isBusy={finish.isRunning}
          onPress={handleSubmit((profile) => finish.run(profile))}
        />
      }
    >
      <ProfileFields control={control} />
      <RestoreOffer onRestored={finish.run} />
    </OnboardingStep>
  );
}
