import Constants from 'expo-constants';

/** Set by app.config.ts when the app is built. */
export const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;
