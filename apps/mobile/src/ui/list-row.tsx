import { colour, size, space } from '@farm/shared/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Column, Row } from './layout';
import { Detail, Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconShape;
  /** A drawing, in the icon's place. */
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { label, detail, value, icon, leading, trailing, danger, onPress, testID } = props;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} testID={testID} style={styles.row}>
      {icon ? <Icon icon={icon} size={22} tone={danger ? 'danger' : 'green'} /> : leading}
      <Column grow>
        <Row wrap spread style={styles.line}>
          <Text variant="strong" tone={danger ? 'danger' : 'default'}>
            {label}
          </Text>
          {value ? <Text tone="muted">{value}</Text> : null}
        </Row>
        <Detail text={detail} />
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} tone="muted" />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colour.hairline,
  },
  line: { rowGap: 0 },
});
