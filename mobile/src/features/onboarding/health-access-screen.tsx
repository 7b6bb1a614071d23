import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  connectHealthStore,
  type HealthConnection,
} from '../../actions/settings/connect-health-store';
import { Button } from '../../ui/button';
import { HealthAccessHelp } from '../scores/health-access-help';
import { HealthDataUses } from '../settings/health-data-uses';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { OnboardingStep } from './onboarding-step';

function goOn(birthYear: number | null): void {
  router.push({ pathname: '/onboarding/profile', params: { birthYear } });
}

export function HealthAccessScreen(): ReactNode {
  const storeName = useServices().healthStore.name;
  const [emptyConnection, setEmptyConnection] = useState<HealthConnection>();
  const connect = useAction(`Couldn’t connect to ${storeName}`, async (services) => {
    const connection = await connectHealthStore(services);
    if (connection.hasSamples) goOn(connection.birthYear);
    else setEmptyConnection(connection);
  });

  const buttons = emptyConnection ? (
    <Button label="Continue" onPress={() => goOn(emptyConnection.birthYear)} />
  ) : (
    <>
      <Button label={`Sync with ${storeName}`} isBusy={connect.isRunning} onPress={connect.run} />
      <Button label="Not now" variant="plain" onPress={() => goOn(null)} />
    </>
  );
  return (
    <OnboardingStep
      step={2}
      title="Your health data"
      introduction={`Baseline reads what your wearable writes to ${storeName}, and works out your scores on this phone.`}
      footer={buttons}
    >
      {emptyConnection ? <HealthAccessHelp /> : <HealthDataUses />}
    </OnboardingStep>
  );
}
