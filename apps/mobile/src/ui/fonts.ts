import type { Script } from '@farm/shared';
import { loadAsync } from 'expo-font';
import { useCallback, useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';
import { FONT_ASSETS } from './generated/fonts';

const WEIGHTS = [400, 600, 700] as const;
export type Weight = (typeof WEIGHTS)[number];
type Family = `${Script}${Weight}`;

const loading = new Map<Family, Promise<void>>();
const ready = new Map<Family, TextStyle>();

/** Until a font has loaded, or if it never does, the phone's own draws the text. */
const STAND_INS: Record<Weight, TextStyle> = {
  400: { fontWeight: '400' },
  600: { fontWeight: '600' },
  700: { fontWeight: '700' },
};

function loadFamily(family: Family): Promise<void> {
  const load =
    loading.get(family) ??
    loadAsync(family, FONT_ASSETS[family]()).then(
      () => void ready.set(family, { fontFamily: family }),
      () => void loading.delete(family),
    );
  loading.set(family, load);
  return load;
}

/** Loads a script ahead of its first screen, so that the text does not jump. */
export async function loadScript(script: Script): Promise<void> {
  await Promise.all(WEIGHTS.map((weight) => loadFamily(`${script}${weight}`)));
}

/** The style that draws a script at a weight. The font is loaded on first use. */
export function useFont(script: Script, weight: Weight): TextStyle {
  const family: Family = `${script}${weight}`;
  const subscribe = useCallback(
    (redraw: () => void) => {
      if (!ready.has(family)) void loadFamily(family).then(redraw);
      return () => undefined;
    },
    [family],
  );
  return useSyncExternalStore(subscribe, () => ready.get(family) ?? STAND_INS[weight]);
}
