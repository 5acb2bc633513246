import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

function check({ serverUrl = '', mapboxToken = '' }: Record<string, string | undefined>): void {
  if (!/^https:\/\/[^/\s]+\/?$/.test(serverUrl)) {
    throw new Error("Set SERVER_URL to the server's address, such as https://rental.example.org");
  }
  if (!mapboxToken.startsWith('pk.')) {
    throw new Error('Set MAPBOX_TOKEN to a public Mapbox token, which starts with "pk."');
  }
}

/** Stops a native build that could not work. The web build needs neither setting. */
export function withCheckedSettings(config: ExpoConfig): ExpoConfig {
  let checked = config;
  for (const platform of ['android', 'ios'] as const) {
    checked = withDangerousMod(checked, [
      platform,
      (mod) => {
        check(mod.extra ?? {});
        return mod;
      },
    ]);
  }
  return checked;
}
