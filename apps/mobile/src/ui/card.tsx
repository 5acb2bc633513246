import { cardShadow, colour, radius, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './touchable';

interface CardProps {
  onPress?: () => void;
  /** For screen readers, when the words inside do not say enough. */
  label?: string;
  /** Grey and flat, where a card is otherwise white and floating. */
  sunken?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ onPress, label, sunken, style, ...rest }: CardProps): ReactNode {
  const look = [styles.card, sunken ? styles.sunken : styles.floating, style];
  if (onPress) return <Touchable label={label} onPress={onPress} style={look} {...rest} />;
  return <View role={label ? 'group' : undefined} aria-label={label} style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  floating: { backgroundColor: colour.page, boxShadow: cardShadow },
  sunken: { backgroundColor: colour.sunken },
});
