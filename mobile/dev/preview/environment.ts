/** The preview needs nothing from Expo's servers, nor the desktop debugger that Expo would fetch. */
export const PREVIEW_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
