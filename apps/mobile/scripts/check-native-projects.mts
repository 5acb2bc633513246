// Generates the Android and iOS projects in a scratch folder, which needs no SDK, and reads them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { APP_FOLDER, expo, scratchFolder } from './expo-command.mjs';

const require = createRequire(import.meta.url);
const plist: typeof import('@expo/plist').default = require('@expo/plist').default;
const { AndroidConfig }: typeof import('expo/config-plugins') = require('expo/config-plugins');

const APP_ID = 'app.farmmachinerental';
const SETTINGS = {
  APP_ID,
  SERVER_URL: 'https://rental.test',
  MAPBOX_TOKEN: 'pk.placeholder',
  DEV_SERVER_CERT: '',
};
const IOS_APP = 'ios/FarmMachineRental';
const LOCALES = join(APP_FOLDER, '../../packages/shared/src/locales');

const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

function copyOfApp(t: TestContext, extraFiles: Record<string, string> = {}): string {
  const folder = scratchFolder(t);
  for (const name of ['package.json', 'app.config.ts', 'react-native.config.js']) {
    cpSync(join(APP_FOLDER, name), join(folder, name));
  }
  for (const name of ['node_modules', 'assets', 'native']) {
    symlinkSync(join(APP_FOLDER, name), join(folder, name));
  }
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(folder, name), text);
  return folder;
}

function prebuild(folder: string, settings: Record<string, string> = {}): void {
  expo(folder, ['prebuild', '--no-install'], { ...SETTINGS, ...settings });
}

function read(...path: string[]): string {
  return readFileSync(join(...path), 'utf8');
}

function linksFirebase(folder: string): boolean {
  const command = [join(APP_FOLDER, 'node_modules/expo/bin/autolinking'), 'react-native-config'];
  const options = ['--json', '--platform', 'android'];
  const output = execFileSync(process.execPath, [...command, ...options], { cwd: folder });
  return '@react-native-firebase/crashlytics' in JSON.parse(output.toString()).dependencies;
}

async function checkAndroid(folder: string): Promise<void> {
  const main = join(folder, 'android/app/src/main');
  const file = await AndroidConfig.Manifest.readAndroidManifestAsync(`${main}/AndroidManifest.xml`);
  const asked = (file.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), PERMISSIONS);

  const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(file);
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:networkSecurityConfig'], '@xml/network_security_config');

  const rules = read(main, 'res/xml/network_security_config.xml');
  assert.match(rules, /cleartextTrafficPermitted="false"/);
  assert.deepEqual(rules.match(/src="[^"]*"/g), ['src="system"']);
  assert.ok(!existsSync(join(main, 'res/raw/dev_server.pem')));
  assert.ok(read(folder, 'android/app/build.gradle').includes(`applicationId '${APP_ID}'`));
}

function checkIos(folder: string): void {
  const info = plist.parse(read(folder, IOS_APP, 'Info.plist'));
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    // The development client adds the second, and a build phase strips it from a release.
    [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ],
  );
  assert.doesNotMatch(read(folder, IOS_APP, 'FarmMachineRental.entitlements'), /aps-environment/);
  assert.match(read(folder, 'ios/Podfile'), /RNMapboxMaps/);

  for (const language of readdirSync(LOCALES)) {
    const { location, camera } = JSON.parse(read(LOCALES, language, 'permissions.json'));
    const strings = read(folder, IOS_APP, `Supporting/${language}.lproj/InfoPlist.strings`);
    assert.ok(strings.includes(location) && strings.includes(camera), `prompts in ${language}`);
  }
}

await test('without Firebase', async (t) => {
  const folder = copyOfApp(t);
  prebuild(folder);
  await checkAndroid(folder);
  checkIos(folder);
  assert.doesNotMatch(read(folder, 'android/app/build.gradle'), /google-services|crashlytics/);
  assert.doesNotMatch(read(folder, IOS_APP, 'AppDelegate.swift'), /Firebase/);
  assert.equal(linksFirebase(folder), false);
});

await test("with Firebase's files and a development certificate", async (t) => {
  const folder = copyOfApp(t, {
    'google-services.json': JSON.stringify({ project_info: { project_id: 'placeholder' } }),
    'GoogleService-Info.plist': plist.build({ BUNDLE_ID: APP_ID, GOOGLE_APP_ID: '1:0:ios:0' }),
    'server.pem': 'placeholder certificate',
  });
  prebuild(folder, { DEV_SERVER_CERT: join(folder, 'server.pem') });
  await checkAndroid(folder);
  checkIos(folder);
  assert.match(read(folder, 'android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  assert.match(read(folder, 'android/app/google-services.json'), /placeholder/);
  assert.match(read(folder, IOS_APP, 'AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  assert.match(read(folder, 'ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  assert.equal(linksFirebase(folder), true);

  const debug = join(folder, 'android/app/src/debug/res');
  assert.match(read(debug, 'xml/network_security_config.xml'), /@raw\/dev_server/);
  assert.equal(read(debug, 'raw/dev_server.pem'), 'placeholder certificate');
});

await test('a build that could not work stops, naming the setting', (t) => {
  assert.throws(() => prebuild(copyOfApp(t), { MAPBOX_TOKEN: '' }), /Set MAPBOX_TOKEN/);
  assert.throws(
    () => prebuild(copyOfApp(t), { SERVER_URL: 'http://rental.test' }),
    /Set SERVER_URL/,
  );
});
