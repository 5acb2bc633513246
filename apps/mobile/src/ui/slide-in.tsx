import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SlideInProps extends ViewProps {
  /** How far below its place it starts. Negative starts above. */
  from: number;
}

/** Moves into place on mounting. Reanimated skips that when the phone asks for reduced motion. */
export function SlideIn({ from, style, ...rest }: SlideInProps): ReactNode {
  const offset = useSharedValue(from);
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, moving]} {...rest} />;
}
