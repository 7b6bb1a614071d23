import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { openHealthAccess } from '../../actions/health/open-health-access';
import { formatDuration } from '../../ui/format-time';
import { Header } from '../../ui/header';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { GoogleHealthRow } from '../google-health/google-health-row';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { useSettings } from '../shell/use-settings';
import { DataSection } from './data-section';
import { DISCLAIMER } from './disclaimer';
import { ProfileSheet } from './profile-sheet';

function ProfileSection(): ReactNode {
  const { sleepNeedMin, unit, birthYear, maxHeartRateBpm } = useSettings();
  const [isEditing, setIsEditing] = useState(false);
  const edit = (): void => setIsEditing(true);
  return (
    <Section
      title="About you"
      footnote="When you change these, your past scores are worked out again."
    >
      <ListGroup>
        <ListRow title="Sleep need" value={formatDuration(sleepNeedMin)} onPress={edit} />
        <ListRow title="Weight unit" value={unit} onPress={edit} />
        <ListRow title="Year of birth" value={String(birthYear ?? 'Not set')} onPress={edit} />
        <ListRow
          title="Max heart rate"
          value={maxHeartRateBpm === null ? 'From age' : `${maxHeartRateBpm} bpm`}
          onPress={edit}
        />
      </ListGroup>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { healthStore, googleSignIn } = useServices();
  // An iPhone build without it says so. Android has no need of it.
  const listsGoogleHealth = googleSignIn !== null || Platform.OS === 'ios';
  const openAccess = useAction('Couldn’t open the settings', openHealthAccess);
  return (
    <Screen>
      <Header title="Settings" />
      <ProfileSection />
      <Section title="Health data">
        <ListGroup>
          <ListRow
            icon="heart-outline"
            title={`${healthStore.name} access`}
            subtitle={healthStore.accessSteps}
            onPress={openAccess.run}
          />
          {listsGoogleHealth && <GoogleHealthRow />}
        </ListGroup>
      </Section>
      <DataSection />
      <Section title="About Baseline" footnote={DISCLAIMER}>
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            onPress={() => router.push('/privacy')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
