import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../ports/haptics';

export const phoneHaptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  alert: () => void notificationAsync(NotificationFeedbackType.Warning),
};
