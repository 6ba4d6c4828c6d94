import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Reminders are local. List this before expo-notifications, because mods run in reverse order. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
