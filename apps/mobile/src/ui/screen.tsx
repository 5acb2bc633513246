import { colour, space } from '@farm/shared/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, type AppBarProps } from './app-bar';
import { Column, pageWidth } from './layout';
import { ScrollArea } from './scroll-area';

interface ScreenProps extends AppBarProps {
  /** Takes the app bar's place, and scrolls away with the content. */
  header?: ReactNode;
  /** The main action, pinned at the foot. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a list does, or fills the screen, as a map does. */
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  children,
  ...bar
}: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setRefreshing(false));
  };
  const width = bar.wide ? pageWidth.wide : pageWidth.narrow;
  const clearance = { paddingBottom: footer ? 0 : bottom };
  const content = (
    <>
      {header}
      <View style={[width, scroll ? styles.stretch : styles.fill, padded && styles.padded]}>
        {children}
      </View>
    </>
  );
  return (
    <View role="main" style={[styles.page, clearance]}>
      {header ? null : <AppBar {...bar} />}
      {scroll ? (
        <ScrollArea
          contentContainerStyle={styles.stretch}
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
          }
        >
          {content}
        </ScrollArea>
      ) : (
        content
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

/** Holds the main action above the home bar. If large text overfills it, the action stays in view. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const clearance = { paddingBottom: useSafeAreaInsets().bottom };
  return (
    <View style={[styles.footer, clearance]}>
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <Column gap="sm" style={[pageWidth.narrow, styles.footerContent]}>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colour.page },
  fill: { flex: 1 },
  stretch: { flexGrow: 1 },
  padded: { padding: space.lg, paddingTop: space.md, gap: space.lg },
  footer: {
    maxHeight: '60%',
    backgroundColor: colour.page,
    borderTopWidth: 1,
    borderTopColor: colour.hairline,
  },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
