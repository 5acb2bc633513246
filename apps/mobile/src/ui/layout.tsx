import { colour, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Aligns the children's tops, not their middles. */
  top?: boolean;
}

export function Column({ gap, grow, style, ...rest }: ColumnProps): ReactNode {
  return (
    <View
      style={[styles.contained, gap && { gap: space[gap] }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps): ReactNode {
  const shape = [styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <Column gap={gap} style={[shape, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** Keeps content to a readable width on a desk, in the middle of the window. */
export const pageWidth = StyleSheet.create({
  narrow: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: 1200, alignSelf: 'center' },
});

const styles = StyleSheet.create({
  // In a row that wraps, a child is otherwise as wide as its longest line.
  contained: { maxWidth: '100%' },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  divider: { height: 1, backgroundColor: colour.hairline },
});
