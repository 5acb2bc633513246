import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** Undoes what libraries add for remote push and background fetch, which the app does not use. */
export function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  const unentitled = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(unentitled, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
}
