import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

import { insertNativeCode } from './insert-native-code';

const WHEN_LAUNCHED = {
  tag: 'privacy-link-launched',
  below: /override fun onCreate\(/,
  lines: ['    baseline.hooks.redirectToPrivacyScreen(intent)'],
};

const WHEN_RUNNING = {
  tag: 'privacy-link-running',
  below: /class MainActivity\b/,
  lines: [
    '  override fun onNewIntent(intent: android.content.Intent) {',
    '    baseline.hooks.redirectToPrivacyScreen(intent)',
    '    super.onNewIntent(intent)',
    '  }',
  ],
};

/** Health Connect's privacy link only opens the app. This leads it on to the privacy screen. */
const withPrivacyLink: ConfigPlugin = (config) =>
  withMainActivity(config, (activity) => {
    const file = activity.modResults;
    file.contents = insertNativeCode(file.contents, WHEN_LAUNCHED);
    file.contents = insertNativeCode(file.contents, WHEN_RUNNING);
    return activity;
  });

export default withPrivacyLink;
