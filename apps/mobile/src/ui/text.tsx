import { typeScale } from '@farm/shared/tokens';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useFont, type Weight } from './fonts';
import { scriptOf, splitByScript } from './scripts';
import { OWN_TEXT_SCALE } from './text-scale';
import { TONES, type Tone } from './tones';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
  heading?: boolean;
}

/** Bars stay on screen, so their text grows only this much and leaves room for the content. */
export const BAR_GROWTH = 1.3;

/** Headings are large already. Doubled, one long word would fill a screen. */
export function mostGrowth(fontSize: number): number {
  return Math.max(1.4, 32 / fontSize);
}

/** Text in the font of its own script, whatever language the app is in. */
export function Text({
  variant = 'body',
  tone = 'default',
  centred,
  grow,
  heading,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const { fontSize, lineHeight, weight } = typeScale[variant];
  const parts = Children.toArray(children);
  const wording = parts.filter((part) => typeof part === 'string').join('');
  const font = useFont(scriptOf(wording), weight);
  const growth = rest.maxFontSizeMultiplier ?? mostGrowth(fontSize);
  const scale = rest.allowFontScaling === false ? 1 : Math.min(OWN_TEXT_SCALE, growth);
  const look = { fontSize: fontSize * scale, lineHeight: lineHeight * scale, color: TONES[tone] };
  const isMixed = splitByScript(wording).length > 1;
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={growth}
      style={[styles.text, look, font, centred && styles.centred, grow && styles.grow, style]}
      {...rest}
    >
      {isMixed
        ? Children.map(children, (part) =>
            typeof part === 'string' ? <Runs text={part} weight={weight} /> : part,
          )
        : children}
    </NativeText>
  );
}

/** The small grey line under a label. With no text it takes no room. */
export function Detail({ text }: { text?: string | null }): ReactNode {
  return text ? (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  ) : null;
}

/** A name or a note in one script, inside a sentence in another. */
function Runs({ text, weight }: { text: string; weight: Weight }): ReactNode {
  return splitByScript(text).map((run, index) => <Run key={index} text={run} weight={weight} />);
}

function Run({ text, weight }: { text: string; weight: Weight }): ReactNode {
  return <NativeText style={useFont(scriptOf(text), weight)}>{text}</NativeText>;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
