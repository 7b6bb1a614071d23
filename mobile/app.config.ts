// Expo compiles this file alone. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/android-permissions';
import { googleRedirectScheme, readBuildSettings } from './plugins/build-settings';
import { androidWidgetOptions, iosWidgetOptions } from './plugins/widget-options';
import { PALETTES } from './src/ui/tokens';
import { APP_SCHEME } from './src/widgets/app-links';

const ICON_BACKGROUND = '#15151A';

const { appId, coachServerUrl, googleIosClientId } = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Baseline',
  slug: 'baseline',
  version: '1.0.0',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: {
    ...(coachServerUrl && { coachServerUrl }),
    ...(googleIosClientId && { googleIosClientId }),
  },
  ios: {
    bundleIdentifier: appId,
    ...(googleIosClientId && { scheme: googleRedirectScheme(googleIosClientId) }),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    allowBackup: true,
    // The router must get the back button first, to ask before typed text is lost.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    // Changes to native files run from the end of this list, so the first plugin has the last word.
    './plugins/without-push.ts',
    './plugins/without-widget-backup.ts',
    './plugins/with-background-start.ts',
    './plugins/with-android-sources.ts',
    './plugins/with-backup-rules.ts',
    './plugins/with-privacy-link.ts',
    './plugins/with-widget-upkeep.ts',
    ['expo-router', { root: './src/app', sitemap: false }],
    // The app is in English. Mirrored for an Arabic phone, a chart's dates would run backwards.
    ['expo-localization', { supportsRTL: false }],
    // Built with Xcode 27, an app without scenes is stopped at launch.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: true,
        NSHealthShareUsageDescription:
          'Baseline reads your sleep, heart rate, heart rate variability, respiratory rate, body measurements and date of birth to work out your scores and trends on this phone. It reads workouts only to avoid saving one twice.',
        NSHealthUpdateUsageDescription:
          'Baseline saves the strength workouts that you finish, with their start and end times.',
      },
    ],
    'react-native-health-connect',
    'expo-background-task',
    // Android draws only the outline of a notification's icon, and the app's own would be a blank.
    ['expo-notifications', { icon: './assets/splash-icon.png' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-widgets', iosWidgetOptions(appId)],
    ['react-native-android-widget', androidWidgetOptions()],
  ],
};

export default config;
