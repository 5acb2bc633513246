import { colour, size, space } from '@farm/shared/tokens';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { useHardwareBack } from '@/platform/hardware-back';
import { IconButton } from './button';
import { Column, Row, pageWidth } from './layout';
import { BAR_GROWTH, Text } from './text';

/** Goes home when there is nothing behind, as after a link or a reload. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface AppBarProps {
  title?: string;
  subtitle?: string;
  /** Shows the back arrow. A function replaces what it, and Android's Back, does. */
  back?: boolean | (() => void);
  action?: ReactNode;
  /** Uses more of a desk's width. */
  wide?: boolean;
}

export function AppBar({ title, subtitle, back, action, wide }: AppBarProps): ReactNode {
  const { t } = useTranslation();
  const clearance = { paddingTop: useSafeAreaInsets().top };
  useHardwareBack(typeof back === 'function' ? back : null);
  if (!title && !back && !action) return <View style={clearance} />;
  return (
    <View style={[wide ? pageWidth.wide : pageWidth.narrow, clearance]}>
      <Row gap="xs" style={[styles.bar, back ? styles.withBack : styles.topLevel]}>
        {back && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={back === true ? goBack : back}
          />
        )}
        <Column grow>
          {title ? (
            <Text variant={back ? 'cardTitle' : 'title'} maxFontSizeMultiplier={BAR_GROWTH} heading>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="small" tone="muted" maxFontSizeMultiplier={BAR_GROWTH}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
    </View>
  );
}

interface MintHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** The line under the title. */
  children?: ReactNode;
}

/** The head of a home screen. Pass it as a `Screen`'s `header`. */
export function MintHeader({ title, trailing, children }: MintHeaderProps): ReactNode {
  const clearance = { paddingTop: useSafeAreaInsets().top };
  return (
    <View style={[styles.mint, clearance]}>
      <Column style={[pageWidth.narrow, styles.mintContent]}>
        <Row gap="md">
          <Text variant="title" heading grow>
            {title}
          </Text>
          {trailing}
        </Row>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target + space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingRight: space.lg,
  },
  withBack: { paddingLeft: space.xs },
  topLevel: { paddingLeft: space.lg, paddingTop: space.lg },
  mint: {
    backgroundColor: colour.mint,
    borderBottomLeftRadius: space.xl,
    borderBottomRightRadius: space.xl,
  },
  mintContent: { padding: space.lg, paddingBottom: space.md },
});
