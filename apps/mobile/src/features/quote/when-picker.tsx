import { bookableDays, startOfIndianDay } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Chip, Column, Icon, Row, Text } from '@/ui';
import { ScrollRow } from '@/ui/scroll-row';

interface WhenPickerProps {
  /** A slot's start, or null for now. */
  value: number | null;
  /** By the server's clock. */
  now: number;
  minutes: number;
  onChange: (value: number | null) => void;
}

export function WhenPicker({ value, now, minutes, onChange }: WhenPickerProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const days = bookableDays(now);
  const today = startOfIndianDay(now);
  const shownDay = Math.max(startOfIndianDay(value ?? now), today);
  const slots = days.find(({ startsAt }) => startsAt === shownDay)?.slots ?? [];

  /** Another day keeps the chosen hour where it can, so that a day's chip is a whole choice. */
  const chooseDay = (startsAt: number, open: readonly number[]): void => {
    const sameHour = value === null ? null : startsAt + value - startOfIndianDay(value);
    const first = startsAt === today ? null : open[0];
    onChange(open.find((slot) => slot === sameHour) ?? first ?? null);
  };

  return (
    <Column gap="sm">
      <Row wrap spread>
        <Text variant="cardTitle" heading>
          {t('quote.when')}
        </Text>
        <Row gap="xs">
          <Icon icon={Clock} size={16} tone="muted" />
          <Text variant="small" tone="muted">
            {t('quote.takes', { duration: words.duration(minutes) })}
          </Text>
        </Row>
      </Row>
      <ScrollRow role="group" aria-label={t('quote.day')}>
        {days.map(({ startsAt, slots: open }) => (
          <Chip
            key={startsAt}
            label={words.day(startsAt, now)}
            selected={startsAt === shownDay}
            onPress={() => chooseDay(startsAt, open)}
          />
        ))}
      </ScrollRow>
      <Row wrap role="group" aria-label={t('quote.time')}>
        {shownDay === today && (
          <Chip
            label={t('common.now')}
            selected={value === null}
            style={styles.time}
            onPress={() => onChange(null)}
          />
        )}
        {slots.map((slot) => (
          <Chip
            key={slot}
            label={words.slot(slot)}
            selected={slot === value}
            style={styles.time}
            onPress={() => onChange(slot)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: '48%', flexGrow: 1, paddingHorizontal: space.sm },
});
