import { openURL } from 'expo-linking';

/** False when no app takes the link. */
export function openLink(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}
