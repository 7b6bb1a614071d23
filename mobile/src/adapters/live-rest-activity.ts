import { pick } from 'es-toolkit';
import type { LiveActivityFactory } from 'expo-widgets';

import type { RestActivity } from '../ports/rest-activity';
import { PALETTES } from '../ui/tokens';
import { ACTIVE_WORKOUT_URL } from '../widgets/app-links';
import type { RestLayoutProps } from '../widgets/ios/rest-layout';

/** The Dynamic Island is black in both appearances. */
const COLORS = pick(PALETTES.dark, ['surface', 'text', 'textMuted', 'strain']);

/** It asks iOS what is showing each time, because an activity outlives a killed app. */
export function createLiveRestActivity(
  activities: LiveActivityFactory<RestLayoutProps>,
): RestActivity {
  return {
    async show(countdown) {
      const props = { ...countdown, colors: COLORS };
      // A sleeping app cannot end the activity. Once stale, it says that the rest is over.
      const staleDate = new Date(countdown.endsAtMs);
      const [showing] = activities.getInstances();
      if (showing) await showing.update(props, staleDate);
      else activities.start(props, ACTIVE_WORKOUT_URL, staleDate);
    },
    async end() {
      await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
