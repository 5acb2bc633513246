import { colour, radius, size as sizes, tileTint } from '@farm/shared/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from './tones';

/** Import each from `lucide-react-native/icons/<name>`: the package's index holds all of them. */
export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  tone?: Tone;
}

/** An icon stands beside its word, so screen readers skip it. */
export const Icon = memo(function Icon({
  icon: Shape,
  size = 20,
  tone = 'default',
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Shape size={size} color={TONES[tone]} />
    </View>
  );
});

export function IconDisc({ icon, size = sizes.target, tone = 'green' }: IconProps): ReactNode {
  const extent = { width: size, height: size };
  return (
    <View style={[styles.disc, extent, tone === 'danger' && styles.danger]}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tileTint.mint.disc,
  },
  danger: { backgroundColor: colour.dangerTint },
});
