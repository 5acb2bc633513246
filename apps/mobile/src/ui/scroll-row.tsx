import { space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** A row that scrolls sideways, out to the edges of a padded screen. */
export function ScrollRow(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.content} {...props} />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
