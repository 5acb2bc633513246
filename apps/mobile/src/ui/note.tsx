import { colour, radius, space } from '@farm/shared/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Offer } from './button';
import { Icon, type IconShape } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const LOOKS = {
  info: { icon: Info, words: 'green' },
  plain: { icon: Info, words: 'muted' },
  danger: { icon: CircleAlert, words: 'danger' },
} as const;

interface NoteProps {
  tone?: keyof typeof LOOKS;
  icon?: IconShape;
  title?: string;
  action?: Offer;
  /** A sentence, or parts of your own. */
  children?: ReactNode;
}

export function Note({ tone = 'info', icon, title, action, children }: NoteProps): ReactNode {
  const look = LOOKS[tone];
  const isSentence = Boolean(children) && !Children.toArray(children).some(isValidElement);
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.note, styles[tone]]}>
      <Row top>
        <Icon icon={icon ?? look.icon} tone={look.words} />
        <Column grow>
          {title ? (
            <Text variant="label" tone={look.words}>
              {title}
            </Text>
          ) : null}
          {isSentence ? (
            <Text variant="small" tone={look.words}>
              {children}
            </Text>
          ) : (
            children
          )}
        </Column>
      </Row>
      {action && <Button kind={tone === 'danger' ? 'danger' : 'outlined'} compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.sm, padding: space.md, borderRadius: radius.input },
  info: { backgroundColor: colour.mint },
  plain: { backgroundColor: colour.sunken },
  danger: { backgroundColor: colour.dangerTint },
});
