import { size } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** For screen readers, when the words inside do not say enough. */
  label?: string;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** ARIA has a different word for "chosen" in each role. */
function chosenState(role: Role, selected: boolean | undefined): object {
  if (selected === undefined) return {};
  if (role === 'tab') return { 'aria-selected': selected };
  if (role === 'button') return { 'aria-pressed': selected, accessibilityState: { selected } };
  return { 'aria-checked': selected };
}

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({
  label,
  role = 'button',
  selected,
  style,
  pressedStyle = styles.dimmed,
  ...rest
}: TouchableProps): ReactNode {
  const isStill = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...chosenState(role, selected)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [pressedStyle, !isStill && styles.shrunk],
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
