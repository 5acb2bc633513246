import { colour } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface OverlayProps {
  label: string;
  /** Dims the screen behind in place of covering it. */
  transparent?: boolean;
  /** Android's Back, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** A window over the app. On a phone it has safe areas of its own, and meets the keyboard itself. */
export function Overlay({ label, transparent, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={transparent ? styles.scrim : styles.page}>
          {children}
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colour.page },
  scrim: { flex: 1, backgroundColor: colour.scrim },
});
