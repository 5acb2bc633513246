import { colour, size, space } from '@farm/shared/tokens';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

const CORNERS = [
  [6, 38],
  [9, 8],
  [43, 5],
  [37, 29],
] as const;

/** A finger on a field's last corner: the instruction, for someone who does not read it. */
export function TapHint(): ReactNode {
  return (
    <View aria-hidden style={styles.hint}>
      <Svg width={size.target} height={size.target}>
        <Polygon
          points={CORNERS.join(' ')}
          fill={colour.mint}
          stroke={colour.action}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
        {CORNERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={4.5} fill={colour.action} />
        ))}
      </Svg>
      <View style={styles.finger}>
        <Pointer size={space.xl} color={colour.text} fill={colour.page} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { width: size.target + space.xs, height: size.target + space.xs },
  finger: { position: 'absolute', right: 0, bottom: 0 },
});
