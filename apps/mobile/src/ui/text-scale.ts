import { useWindowDimensions } from 'react-native';

/** The enlarging that is left to the app. A phone does all of it by itself. */
export const OWN_TEXT_SCALE: number = 1;

/** How much larger than designed this person wants text, for layouts that must make room. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
