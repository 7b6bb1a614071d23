import type { GoogleKind } from '../../domain/google-health/read-state';
import type { IconName } from '../../ui/icon';

export const KIND_LOOKS: Record<GoogleKind, { icon: IconName; title: string; use: string }> = {
  hrv_rmssd: { icon: 'heart-outline', title: 'Heart rate variability', use: 'For Recovery' },
  spo2: { icon: 'water-outline', title: 'Blood oxygen', use: 'Shown beside Recovery' },
  skin_temp_delta: {
    icon: 'thermometer-outline',
    title: 'Skin temperature',
    use: 'Shown beside Recovery',
  },
  azm: { icon: 'flash-outline', title: 'Active Zone Minutes', use: 'Shown beside Strain' },
};
