import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A browser keeps the focused field in view itself. The area takes focus so that keys can scroll it. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  return <ScrollView tabIndex={0} {...props} />;
}
