import { colour, radius, size, space } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Column } from './layout';
import { Detail, Text } from './text';
import { Touchable } from './touchable';

interface ChoiceProps {
  label: string;
  detail?: string;
  icon?: IconShape;
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({ label, detail, icon, style, ...rest }: ChoiceProps): ReactNode {
  const { selected, disabled } = rest;
  const tone = selected ? 'green' : 'default';
  const shape = selected ? Check : icon;
  return (
    <Touchable
      style={[
        styles.choice,
        styles.chip,
        selected && styles.chosen,
        disabled && styles.faded,
        style,
      ]}
      {...rest}
    >
      {shape && <Icon icon={shape} size={18} tone={tone} />}
      <Column style={styles.chipWords}>
        <Text variant="label" tone={tone} centred>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone={selected ? 'green' : 'muted'} centred>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

interface ChoiceRowProps extends ChoiceProps {
  /** A drawing, in the icon's place. */
  leading?: ReactNode;
  /** Several rows can be chosen together. */
  multiple?: boolean;
  large?: boolean;
}

export function ChoiceRow({
  label,
  detail,
  icon,
  leading,
  multiple,
  large,
  selected = false,
  style,
  ...rest
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      selected={selected}
      style={[
        styles.choice,
        styles.row,
        selected && styles.chosen,
        rest.disabled && styles.faded,
        style,
      ]}
      {...rest}
    >
      {icon ? <Icon icon={icon} size={24} tone={selected ? 'green' : 'muted'} /> : leading}
      <Column grow>
        <Text variant={large ? 'cardTitle' : 'strong'}>{label}</Text>
        <Detail text={detail} />
      </Column>
      <View style={[styles.mark, multiple && styles.square, selected && styles.ticked]}>
        {selected && <Icon icon={Check} size={16} tone="inverse" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderColor: colour.hairline,
    backgroundColor: colour.page,
  },
  chosen: { borderColor: colour.action, backgroundColor: colour.mint },
  faded: { opacity: 0.45 },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  chipWords: { flexShrink: 1 },
  row: {
    minHeight: size.target + space.sm,
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mark: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colour.textMuted,
  },
  square: { borderRadius: space.xs },
  ticked: { borderColor: colour.action, backgroundColor: colour.action },
});
