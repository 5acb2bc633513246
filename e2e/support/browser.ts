import type { User } from '@farm/shared/contracts';

export const CHROMIUM = {
  executablePath: process.env.TEST_CHROMIUM ?? '/usr/bin/chromium',
  args: [
    // Nothing but loopback can be reached, by name or by number.
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    // A test pattern stands in for the camera.
    '--use-fake-device-for-media-stream',
  ],
};

export interface StorageEntry {
  name: string;
  value: string;
}

export function savedSlice(slice: string, lifetime: string, state: object): StorageEntry {
  return { name: `state:${slice}`, value: JSON.stringify({ version: 1, lifetime, state }) };
}

/** What the app has in storage after this person has chosen a language and signed in. */
export function savedSession(token: string, user: User): StorageEntry[] {
  return [
    { name: 'session-token', value: token },
    savedSlice('language', 'device', { chosen: user.language }),
    savedSlice('session', 'person', { user, ownerId: user.id }),
  ];
}
