import { countCharacters } from '@farm/shared';
import { colour, radius, size, space, typeScale } from '@farm/shared/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '@/i18n';
import { useFont } from './fonts';
import { Icon, type IconShape } from './icon';
import { Column, Row } from './layout';
import { scriptOf } from './scripts';
import { Text, mostGrowth } from './text';
import { OWN_TEXT_SCALE } from './text-scale';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Longer text is kept and shown as an error, never cut. */
  maxCharacters?: number;
  prefix?: string;
  icon?: IconShape;
  /** Big figures, for a phone number or a code. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

/** A one-line field shows its count only when the limit is this near. */
const NEAR_LIMIT = 0.8;

export function TextField({
  label,
  error,
  hint,
  maxCharacters: max = Infinity,
  prefix,
  icon,
  large,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const variant = large ? 'section' : 'body';
  const { fontSize, weight } = typeScale[variant];
  const growth = mostGrowth(fontSize);
  const figures = { fontSize: fontSize * Math.min(OWN_TEXT_SCALE, growth) };
  const font = useFont(scriptOf(input.value || (input.placeholder ?? '')), weight);
  const count = countCharacters(input.value);
  const fault = count > max ? t('refusals.text_too_long', { max }) : error;
  const showsCount = max < Infinity && (input.multiline === true || count >= max * NEAR_LIMIT);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row style={[styles.box, isFocused && styles.focused, Boolean(fault) && styles.faulty]}>
        {icon && <Icon icon={icon} tone="muted" />}
        {prefix ? (
          <Text variant={variant} tone="muted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(fault)}
          placeholderTextColor={colour.textMuted}
          maxFontSizeMultiplier={growth}
          selectionColor={colour.leaf}
          style={[styles.input, font, figures, input.multiline && styles.tall, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
      </Row>
      {fault || hint || showsCount ? (
        <Row top gap="xs">
          {fault ? <Icon icon={CircleAlert} tone="danger" /> : null}
          <Text
            key={fault}
            role={fault ? 'alert' : undefined}
            variant="small"
            tone={fault ? 'danger' : 'muted'}
            grow
          >
            {fault || hint}
          </Text>
          {showsCount && <Text variant="small" tone="muted">{`${count}/${max}`}</Text>}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colour.textMuted,
    backgroundColor: colour.page,
  },
  focused: { borderColor: colour.action, boxShadow: `0 0 0 1px ${colour.action}` },
  faulty: { borderColor: colour.danger, boxShadow: `0 0 0 1px ${colour.danger}` },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.mainButton,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colour.text,
    // The box shows the focus, so the browser's own ring is turned off.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: size.target * 2, textAlignVertical: 'top' },
});
