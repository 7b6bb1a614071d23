import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The app's notifications are all local, but expo-notifications and expo-widgets add the push
 * entitlement whatever their options say. Remove this when the build check passes without it.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush;
