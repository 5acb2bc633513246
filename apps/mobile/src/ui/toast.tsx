import { SECOND } from '@farm/shared';
import { cardShadow, colour, radius, space } from '@farm/shared/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { Icon } from './icon';
import { Row, pageWidth } from './layout';
import { SlideIn } from './slide-in';
import { Text } from './text';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };
type Kind = keyof typeof ICONS;

/** Long enough for a slow reader. */
const SHOWN_FOR = 6 * SECOND;

function show(type: Kind, text: string): void {
  Toast.show({ type, text1: text, visibilityTime: SHOWN_FOR });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string): void => show('success', text),
  info: (text: string): void => show('info', text),
  error: (text: string): void => show('error', text),
};

function Message({ kind, text }: { kind: Kind; text: string }): ReactNode {
  return (
    <SlideIn key={text} from={-space.xl} style={[pageWidth.narrow, styles.holder]}>
      <Row role="alert" gap="md" style={[styles.toast, styles[kind]]}>
        <Icon icon={ICONS[kind]} size={24} tone="inverse" />
        <Text variant="strong" tone="inverse" grow>
          {text}
        </Text>
      </Row>
    </SlideIn>
  );
}

const MESSAGES = Object.fromEntries(
  (['success', 'info', 'error'] as const).map((kind) => [
    kind,
    ({ text1 }: { text1: string }) => <Message kind={kind} text={text1} />,
  ]),
);

/** Taps pass through a toast to the app bar beneath it. */
export function ToastHost(): ReactNode {
  const topOffset = useSafeAreaInsets().top + space.sm;
  return (
    <View style={styles.host}>
      <ToastManager
        config={MESSAGES}
        useModal={false}
        showProgressBar={false}
        topOffset={topOffset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  holder: { paddingHorizontal: space.lg, pointerEvents: 'none' },
  toast: { padding: space.md, borderRadius: radius.card, boxShadow: cardShadow },
  success: { backgroundColor: colour.action },
  info: { backgroundColor: colour.text },
  error: { backgroundColor: colour.danger },
});
