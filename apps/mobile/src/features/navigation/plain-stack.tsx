import { colour } from '@farm/shared/tokens';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Each screen draws its own app bar. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colour.page } };

export function PlainStack(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
