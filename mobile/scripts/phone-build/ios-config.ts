import { compareLists } from './compare-lists';
import type { NativeConfig } from './native-config';

const APP_GROUPS = 'com.apple.security.application-groups';

const ENTITLEMENTS = [
  'com.apple.developer.healthkit',
  'com.apple.developer.healthkit.background-delivery',
  APP_GROUPS,
];
const USAGE_TEXTS = [
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // A development build looks for the development server.
  'NSLocalNetworkUsageDescription',
];
const BACKGROUND_MODES = ['fetch', 'processing'];
const BACKGROUND_TASKS = ['com.expo.modules.backgroundtask.processing'];
const WIDGET_FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular'];

function asList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function findWidgetProblems({
  appId,
  infoPlist,
  entitlements,
  iosExtensions,
  iosWidgets,
}: NativeConfig): string[] {
  const sharedGroup = [`group.${appId}`];
  const targets = iosExtensions.map((extension) => extension.bundleIdentifier);
  const targetGroups = iosExtensions.flatMap((extension) =>
    asList(extension.entitlements[APP_GROUPS]),
  );
  const families = iosWidgets.flatMap((widget) => widget.ios.supportedFamilies);
  return [
    ...compareLists('widget target', targets, [`${appId}.widgets`]),
    ...compareLists('widget size', families, WIDGET_FAMILIES),
    ...compareLists('group of the app', asList(entitlements[APP_GROUPS]), sharedGroup),
    ...compareLists('group of the widget target', targetGroups, sharedGroup),
    ...(infoPlist.NSSupportsLiveActivities ? [] : ['Missing support for Live Activities']),
  ];
}

export function findIosProblems(config: NativeConfig): string[] {
  const { infoPlist, entitlements } = config;
  const granted = Object.keys(entitlements).filter((key) => entitlements[key]);
  const usageTexts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...compareLists('entitlement', granted, ENTITLEMENTS),
    ...compareLists('usage text', usageTexts, USAGE_TEXTS),
    ...compareLists('background mode', asList(infoPlist.UIBackgroundModes), BACKGROUND_MODES),
    ...compareLists(
      'background task',
      asList(infoPlist.BGTaskSchedulerPermittedIdentifiers),
      BACKGROUND_TASKS,
    ),
    ...findWidgetProblems(config),
    ...(infoPlist.UIApplicationSceneManifest ? [] : ['Missing scene manifest']),
  ];
}
