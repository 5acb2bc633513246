// expo-linking would leave the page, and a driver's pings would stop with it.
import { Linking } from 'react-native';

export function openLink(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
