import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { SampleType } from '../../domain/health/samples';
import type { IconName } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useServices } from '../shell/services-context';

const READS: { types: SampleType[]; icon: IconName; title: string; use: string }[] = [
  { types: ['sleep'], icon: 'moon-outline', title: 'Sleep', use: 'For your Sleep score' },
  {
    types: ['hrv_sdnn', 'hrv_rmssd', 'resting_hr', 'resp_rate'],
    icon: 'heart-outline',
    title: 'Heart rate variability, resting heart rate and respiratory rate',
    use: 'For Recovery',
  },
  { types: ['heart_rate'], icon: 'pulse-outline', title: 'Heart rate', use: 'For Strain' },
  {
    types: ['spo2', 'skin_temp_delta'],
    icon: 'thermometer-outline',
    title: 'Blood oxygen and skin temperature',
    use: 'Shown beside Recovery',
  },
  {
    types: ['weight', 'body_fat', 'lean_mass'],
    icon: 'body-outline',
    title: 'Weight, body fat and lean mass',
    use: 'For body trends',
  },
];

/** Each kind of data that the app asks this phone's health store for, and why. */
export function HealthDataUses(): ReactNode {
  const readTypes = useServices().healthStore.sampleTypes();
  const reads = READS.filter(({ types }) => types.some((type) => readTypes.includes(type)));
  return (
    <ListGroup>
      {reads.map(({ icon, title, use }) => (
        <ListRow key={title} icon={icon} title={title} subtitle={use} />
      ))}
      {Platform.OS === 'ios' && (
        <ListRow
          icon="calendar-outline"
          title="Date of birth"
          subtitle="For your heart-rate zones"
        />
      )}
      <ListRow icon="barbell-outline" title="Workouts" subtitle="Written when you finish one" />
    </ListGroup>
  );
}
