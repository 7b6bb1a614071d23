import type { ReactNode } from 'react';

import { Header } from '../../ui/header';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useServices } from '../shell/services-context';
import { HealthDataUses } from './health-data-uses';

/** Health Connect opens this to explain the app's permissions, so it works before onboarding too. */
export function PrivacyScreen(): ReactNode {
  const storeName = useServices().healthStore.name;
  return (
    <Screen>
      <Header title="Privacy" />
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Your health data stays on this phone"
          subtitle="Scores are worked out here. Your wearable’s readings are never uploaded or backed up by Baseline."
        />
        <ListRow
          icon="eye-off-outline"
          title="No ads, analytics or tracking"
          subtitle="Nothing about you is collected or sold."
        />
        <ListRow
          icon="people-outline"
          title="You decide what a coach sees"
          subtitle="Workouts and daily scores are sent only to a coach that you have joined, and only while their switch is on."
        />
        <ListRow
          icon="cloud-outline"
          title="Your phone’s backup keeps your log"
          subtitle="If you have it turned on, it carries your templates, settings, typed-in measurements and workouts, each with that day’s body weight."
        />
      </ListGroup>
      <Section title={`Used from ${storeName}`}>
        <HealthDataUses />
      </Section>
    </Screen>
  );
}
