import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_KINDS } from '../src/widgets/widget-list';

const IOS_FAMILIES = {
  oneScore: ['systemSmall'],
  allScores: ['systemMedium', 'accessoryRectangular'],
};

const ANDROID_WIDTHS = {
  oneScore: { minWidth: '110dp', targetCellWidth: 2 },
  allScores: { minWidth: '250dp', targetCellWidth: 4 },
} satisfies Record<string, Partial<Widget>>;

export function iosWidgetOptions(appId: string): object {
  return {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: WIDGET_KINDS.map(({ name, label, description, scoreKinds }) => ({
      name,
      displayName: label,
      description,
      ios: {
        supportedFamilies: scoreKinds.length === 1 ? IOS_FAMILIES.oneScore : IOS_FAMILIES.allScores,
      },
    })),
  };
}

export function androidWidgetOptions(): WithAndroidWidgetsParams {
  return {
    widgets: WIDGET_KINDS.map(({ name, label, description, scoreKinds }) => ({
      name,
      label,
      description,
      ...(scoreKinds.length === 1 ? ANDROID_WIDTHS.oneScore : ANDROID_WIDTHS.allScores),
      minHeight: '110dp',
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    })),
  };
}
