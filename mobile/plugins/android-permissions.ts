export const ANDROID_PERMISSIONS = [
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_RESPIRATORY_RATE',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_WEIGHT',
  'android.permission.health.READ_LEAN_BODY_MASS',
  'android.permission.health.READ_BODY_FAT',
  'android.permission.health.READ_OXYGEN_SATURATION',
  'android.permission.health.READ_SKIN_TEMPERATURE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.WRITE_EXERCISE',
  'android.permission.POST_NOTIFICATIONS',
  // Without it, expo-notifications silently lets the rest alert come late.
  'android.permission.SCHEDULE_EXACT_ALARM',
];

/** Expo's template and the libraries declare these for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
