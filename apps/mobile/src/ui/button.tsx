import { cardShadow, colour, radius, size, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

/** The one thing that a note or an empty screen offers. */
export interface Offer {
  label: string;
  onPress: () => void;
}

interface ControlProps extends Offer {
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonProps extends ControlProps {
  kind?: 'main' | 'outlined' | 'danger' | 'plain';
  icon?: IconShape;
  /** Shorter, for use inside a card or a row. */
  compact?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

interface IconButtonProps extends ControlProps {
  kind?: 'plain' | 'floating' | 'main' | 'sunken';
  icon: IconShape;
}

const TONE_OF_KIND = {
  main: 'inverse',
  outlined: 'green',
  danger: 'danger',
  plain: 'green',
} as const;

function Glyph(props: { icon?: IconShape; busy?: boolean; tone: Tone; size: number }): ReactNode {
  const { icon, busy, tone } = props;
  if (busy) return <ActivityIndicator aria-hidden color={TONES[tone]} />;
  return icon && <Icon icon={icon} tone={tone} size={props.size} />;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  compact,
  grow,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const tone = disabled ? 'muted' : TONE_OF_KIND[kind];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        grounds[kind],
        disabled && kind !== 'plain' && styles.disabled,
        style,
      ]}
      pressedStyle={kind === 'main' ? styles.mainPressed : styles.pressed}
      {...rest}
    >
      <Glyph icon={icon} busy={busy} tone={tone} size={20} />
      <Text variant="strong" tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  kind = 'plain',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.round, grounds[kind], disabled && styles.faded, style]}
      pressedStyle={kind === 'main' ? styles.mainPressed : styles.pressed}
      {...rest}
    >
      <Glyph icon={icon} busy={busy} tone={kind === 'main' ? 'inverse' : 'default'} size={24} />
    </Touchable>
  );
}

const grounds = StyleSheet.create({
  main: { backgroundColor: colour.action },
  outlined: { backgroundColor: colour.page, borderWidth: 1.5, borderColor: colour.action },
  danger: { backgroundColor: colour.page, borderWidth: 1.5, borderColor: colour.danger },
  plain: {},
  floating: { backgroundColor: colour.page, boxShadow: cardShadow },
  sunken: { backgroundColor: colour.sunken },
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.mainButton,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  compact: { minHeight: size.target, flexShrink: 1, paddingVertical: space.xs },
  grow: { flex: 1 },
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  mainPressed: { backgroundColor: colour.actionPressed },
  pressed: { backgroundColor: colour.hairline },
  disabled: { backgroundColor: colour.hairline, borderColor: colour.hairline },
  faded: { opacity: 0.45 },
});
