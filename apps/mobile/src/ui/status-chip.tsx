import type { BookingStatus } from '@farm/shared';
import { colour, radius, space } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Tractor from 'lucide-react-native/icons/tractor';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/i18n';
import { Icon, type IconShape } from './icon';
import { Row } from './layout';
import { Text } from './text';

const WORDS_TONE = { green: 'green', neutral: 'muted', danger: 'danger', gold: 'default' } as const;

interface StatusChipProps {
  label: string;
  tone?: keyof typeof WORDS_TONE;
  icon?: IconShape;
}

export function StatusChip({ label, tone = 'green', icon }: StatusChipProps): ReactNode {
  return (
    // The outer row keeps the chip as wide as its words, in a column or in a row.
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.chip, styles[tone]]}>
        {icon && <Icon icon={icon} size={16} tone={WORDS_TONE[tone]} />}
        <Text variant="label" tone={WORDS_TONE[tone]}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const BOOKING_LOOKS: Record<BookingStatus, Omit<StatusChipProps, 'label'>> = {
  searching: { tone: 'gold', icon: Search },
  accepted: { icon: UserCheck },
  arrived: { icon: MapPin },
  in_progress: { icon: Tractor },
  completed: { icon: Check },
  cancelled: { tone: 'danger', icon: X },
  expired: { tone: 'neutral', icon: Clock },
};

export function BookingStatusChip({ status }: { status: BookingStatus }): ReactNode {
  return <StatusChip label={useWords().status(status)} {...BOOKING_LOOKS[status]} />;
}

const styles = StyleSheet.create({
  holder: { flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  green: { backgroundColor: colour.mint },
  neutral: { backgroundColor: colour.sunken },
  danger: { backgroundColor: colour.dangerTint },
  gold: { backgroundColor: colour.gold },
});
