import type { NativeStackNavigationOptions } from 'expo-router';

/** Each screen gives its own title. Until it has, the header shows none rather than a route's name. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // From iOS 26 a swipe anywhere would go back, also one that drags along a chart.
  fullScreenGestureEnabled: false,
};
