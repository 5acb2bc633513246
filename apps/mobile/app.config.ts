// Lets this file import TypeScript.
import 'tsx/cjs';
import { colour } from '@farm/shared/tokens';
import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './native/firebase-files';
import { permissionPrompts, translatedPrompts } from './native/permission-prompts';
import { withCheckedSettings } from './native/with-checked-settings';
import { withNetworkSecurity } from './native/with-network-security';
import { withoutRemotePush } from './native/without-remote-push';

const { SERVER_URL, MAPBOX_TOKEN, DEV_SERVER_CERT, APP_ID = 'app.farmmachinerental' } = process.env;

const firebase = firebaseFiles(__dirname);
const prompts = permissionPrompts('en');
const notificationIcon = './assets/notification-icon.png';

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  // Firebase's Swift packages need dynamic frameworks, which Mapbox and Expo's own pods do not use.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Farm Machine Rental',
  slug: 'farm-machine-rental',
  version: '0.1.0',
  scheme: 'farmmachinerental',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: translatedPrompts(),
  android: {
    package: APP_ID,
    // A backup would copy bookings, names and numbers off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colour.mint,
    },
    // The task manager schedules persisted jobs, which Android refuses without the second.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: firebase?.android,
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    googleServicesFile: firebase?.ios,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: colour.page },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: prompts.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-notifications', { icon: notificationIcon, color: colour.action }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        ios: firebase
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    ...(firebase ? firebasePlugins : []),
  ],
  extra: { serverUrl: SERVER_URL, mapboxToken: MAPBOX_TOKEN },
};

export default withCheckedSettings(withoutRemotePush(withNetworkSecurity(config, DEV_SERVER_CERT)));
