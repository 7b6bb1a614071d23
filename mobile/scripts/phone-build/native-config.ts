import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { runExpo } from './expo-cli';

type Entitlements = Record<string, unknown>;

export interface NativeConfig {
  appId: string;
  infoPlist: InfoPlist;
  entitlements: Entitlements;
  iosExtensions: { bundleIdentifier: string; entitlements: Entitlements }[];
  iosWidgets: { ios: { supportedFamilies: string[] } }[];
  manifest: AndroidManifest;
  gradleProperties: { key?: string; value?: string }[];
}

/** The native files as they would be once every config plugin has run. */
export function readNativeConfig(): NativeConfig {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  const { ios, android } = config._internal.modResults;
  const [, widgetOptions] =
    config.plugins.find(([name]: unknown[]) => name === 'expo-widgets') ?? [];
  return {
    appId: config.ios.bundleIdentifier,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    iosExtensions: config.extra.eas?.build?.experimental?.ios?.appExtensions ?? [],
    iosWidgets: widgetOptions?.widgets ?? [],
    manifest: android.manifest,
    gradleProperties: android.gradleProperties,
  };
}
