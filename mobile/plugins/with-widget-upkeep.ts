import { isEqual, unionWith } from 'es-toolkit';
import {
  AndroidConfig,
  withAndroidManifest,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { insertNativeCode } from './insert-native-code';

/** Expo's type leaves out content providers. */
type Application = AndroidConfig.Manifest.ManifestApplication & { provider?: object[] };

const MIDNIGHT_RECEIVER = {
  $: { 'android:name': 'baseline.hooks.MidnightReceiver', 'android:exported': 'false' as const },
  'intent-filter': [
    {
      action: [
        { $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } },
        { $: { 'android:name': 'android.intent.action.TIME_SET' } },
      ],
    },
  ],
};

/** react-native-android-widget opens its pictures, and so the scores, to every app on the phone. */
const PRIVATE_PICTURE_PROVIDER = {
  $: {
    'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'false',
    'android:grantUriPermissions': 'true',
    'tools:replace': 'android:exported',
  },
};

/** Android hides other apps, launchers too, unless the manifest asks to see them. */
const LAUNCHER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    },
  ],
};

const AT_EVERY_START = {
  tag: 'widget-upkeep',
  below: /super\.onCreate\(\)/,
  lines: ['    baseline.hooks.keepUpWidgets(this)'],
};

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (file) => {
    const { manifest } = file.modResults;
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      file.modResults,
    );
    application.receiver = unionWith(application.receiver ?? [], [MIDNIGHT_RECEIVER], isEqual);
    application.provider = unionWith(
      application.provider ?? [],
      [PRIVATE_PICTURE_PROVIDER],
      isEqual,
    );
    manifest.queries = unionWith(manifest.queries, [LAUNCHER_QUERY], isEqual);
    return file;
  });

/** Has Android's widgets expire at midnight, and keeps their pictures from other apps. */
const withWidgetUpkeep: ConfigPlugin = (config) =>
  withMainApplication(withManifestEntries(config), (application) => {
    application.modResults.contents = insertNativeCode(
      application.modResults.contents,
      AT_EVERY_START,
    );
    return application;
  });

export default withWidgetUpkeep;
