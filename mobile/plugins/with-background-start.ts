import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

import { insertNativeCode } from './insert-native-code';

// The call does nothing if a scene has started the bundle by then. A development build is left
// out, because there the launcher chooses the bundle.
const SOON_AFTER_LAUNCH = {
  tag: 'background-start',
  below: /reactNativeFactory = factory/,
  lines: [
    '#if !DEBUG',
    '    DispatchQueue.main.asyncAfter(deadline: .now() + .seconds(1)) {',
    '      factory.rootViewFactory.initializeReactHost(',
    '        launchOptions: nil,',
    '        bundleConfiguration: factory.bundleConfiguration,',
    '        devMenuConfiguration: RCTDevMenuConfiguration.default())',
    '    }',
    '#endif',
  ],
};

/**
 * Expo starts the bundle when a scene connects. When iOS launches the app for HealthKit or the
 * periodic task, there may be no scene, and so no refresh.
 */
const withBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = insertNativeCode(
      delegate.modResults.contents,
      SOON_AFTER_LAUNCH,
    );
    return delegate;
  });

export default withBackgroundStart;
