import { createLiveActivity } from 'expo-widgets';

import type { RestActivity } from '../ports/rest-activity';
import { RestLayout } from '../widgets/ios/rest-layout';
import { createLiveRestActivity } from './live-rest-activity';

export const phoneRestActivity: RestActivity = createLiveRestActivity(
  createLiveActivity('RestTimer', RestLayout),
);
