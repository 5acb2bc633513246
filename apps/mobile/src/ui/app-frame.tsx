import { colour, space } from '@farm/shared/tokens';
import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Row } from './layout';
import { BAR_GROWTH, Text } from './text';
import { ToastHost } from './toast';

interface AppFrameProps {
  /** What is wrong with the connection, if anything. */
  trouble: string | null;
  children: ReactNode;
}

/** Around every screen: the connection strip, the toasts, and room for the keyboard. */
export function AppFrame({ trouble, children }: AppFrameProps): ReactNode {
  const clearance = { paddingTop: useSafeAreaInsets().top + space.xs };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar style={trouble ? 'light' : 'dark'} />
      {trouble ? (
        <Row role="status" aria-live="polite" style={[styles.strip, clearance]}>
          <Icon icon={WifiOff} size={16} tone="inverse" />
          <Text maxFontSizeMultiplier={BAR_GROWTH} variant="label" tone="inverse">
            {trouble}
          </Text>
        </Row>
      ) : null}
      <CoveredEdge edge={trouble ? 'top' : null}>{children}</CoveredEdge>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

/** Tells the screens inside that a bar already keeps them clear of one edge. */
export function CoveredEdge(props: {
  edge: 'top' | 'bottom' | null;
  children: ReactNode;
}): ReactNode {
  const { edge, children } = props;
  const outer = useSafeAreaInsets();
  const inner = useMemo(() => (edge ? { ...outer, [edge]: 0 } : outer), [outer, edge]);
  return <SafeAreaInsetsContext value={inner}>{children}</SafeAreaInsetsContext>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colour.page },
  strip: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    backgroundColor: colour.text,
  },
});
