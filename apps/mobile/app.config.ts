import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Farm Machine Rental',
  slug: 'farm-machine-rental',
  scheme: 'farmmachinerental',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-router'],
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
