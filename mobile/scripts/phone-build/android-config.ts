import { partition } from 'es-toolkit';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
} from '../../plugins/android-permissions';
import { WIDGET_KINDS } from '../../src/widgets/widget-list';
import { findBackupProblems } from './backup-rules';
import { compareLists } from './compare-lists';
import type { NativeConfig } from './native-config';

const HEALTH_CONNECT_MIN_SDK = 26;
const TEMPLATE_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];
const RECEIVERS = [
  ...WIDGET_KINDS.map(({ name }) => `.widget.${name}`),
  'baseline.hooks.MidnightReceiver',
];
const OPENING_ACTIONS = [
  'android.intent.action.MAIN',
  'android.intent.action.VIEW',
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

function namesOf(elements: { $: { 'android:name': string } }[] = []): string[] {
  return elements.map((element) => element.$['android:name']);
}

function findPermissionProblems({ manifest }: AndroidManifest): string[] {
  const [blocked, asked] = partition(
    manifest['uses-permission'] ?? [],
    (permission) => permission.$['tools:node'] === 'remove',
  );
  return [
    ...compareLists('permission', namesOf(asked), [
      ...TEMPLATE_PERMISSIONS,
      ...ANDROID_PERMISSIONS,
    ]),
    ...compareLists('block on a permission', namesOf(blocked), BLOCKED_ANDROID_PERMISSIONS),
  ];
}

export async function findAndroidProblems({
  manifest,
  gradleProperties,
}: NativeConfig): Promise<string[]> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const actions = [...(application.activity ?? []), ...(application['activity-alias'] ?? [])]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap((filter) => namesOf(filter.action));
  const minSdk = Number(gradleProperties.find(({ key }) => key === 'android.minSdkVersion')?.value);
  return [
    ...findPermissionProblems(manifest),
    ...compareLists('receiver', namesOf(application.receiver), RECEIVERS),
    ...compareLists('way to open the app', actions, OPENING_ACTIONS),
    ...(minSdk >= HEALTH_CONNECT_MIN_SDK
      ? []
      : [`Health Connect needs minSdkVersion ${HEALTH_CONNECT_MIN_SDK}`]),
    ...(await findBackupProblems(application.$)),
  ];
}
