import { colour, radius, space } from '@farm/shared/tokens';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { Button, IconButton } from './button';
import { Column, Row, pageWidth } from './layout';
import { Note } from './note';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { SlideIn } from './slide-in';
import { BAR_GROWTH, Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  /** A way out in words, under the footer. */
  cancelLabel?: string;
  children?: ReactNode;
}

/** Above a small phone's keyboard, a field needs the room more than a second way out does. */
const CRAMPED_HEIGHT = 440;

export function Sheet(props: SheetProps): ReactNode {
  const { visible, title, onClose, footer, cancelLabel, children } = props;
  const { t } = useTranslation();
  const [isCramped, setCramped] = useState(false);
  if (!visible) return null;
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <View
        style={styles.room}
        onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED_HEIGHT)}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
        <SlideIn from={space.huge} style={[pageWidth.narrow, styles.sheet]}>
          <Row style={styles.head}>
            <Text variant="section" maxFontSizeMultiplier={BAR_GROWTH} heading grow>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
          <SafeAreaView edges={['bottom']}>
            {footer ? (
              <Column gap="sm" style={styles.foot}>
                {footer}
                {cancelLabel && !isCramped ? (
                  <Button kind="plain" label={cancelLabel} onPress={onClose} />
                ) : null}
              </Column>
            ) : null}
          </SafeAreaView>
        </SlideIn>
      </View>
    </Overlay>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Why the last try failed. A toast would be hidden behind the sheet. */
  error?: string | null;
  onConfirm: () => void;
}

/** Asks before an action. `Alert` would do nothing on the web. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Note tone="danger">{error}</Note> : null}
      <Button
        kind={danger ? 'danger' : 'main'}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet footer={footer} cancelLabel={cancelLabel ?? t('common.notNow')} {...sheet}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  outside: { flexGrow: 1, minHeight: space.huge },
  sheet: {
    flexShrink: 1,
    backgroundColor: colour.page,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  head: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  foot: { paddingHorizontal: space.lg, paddingBottom: space.md, paddingTop: space.xs },
});
