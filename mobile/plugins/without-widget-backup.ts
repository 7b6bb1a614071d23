import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

import { insertNativeCode } from './insert-native-code';

const AT_EVERY_START = {
  tag: 'without-widget-backup',
  below: /let delegate = ReactNativeDelegate\(\)/,
  lines: [
    '    if let group = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,',
    '      let container = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: group) {',
    '      var folder = container.appendingPathComponent("Library")',
    '      var values = URLResourceValues()',
    '      values.isExcludedFromBackup = true',
    '      try? folder.setResourceValues(values)',
    '    }',
  ],
};

/** expo-widgets keeps the scores in the App Group's UserDefaults, which iOS would back up. */
const withoutWidgetBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = insertNativeCode(delegate.modResults.contents, AT_EVERY_START);
    return delegate;
  });

export default withoutWidgetBackup;
