import type { Booking } from '@farm/shared/contracts';
import { colour, radius, space } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerNow } from '@/api';
import { useTranslation, useWords } from '@/i18n';
import { Column, Icon, Row, Text } from '@/ui';

const STEPS = [
  ['booked', 'createdAt'],
  ['accepted', 'acceptedAt'],
  ['arrived', 'arrivedAt'],
  ['started', 'startedAt'],
  ['finished', 'endedAt'],
] as const;

const DOT = 24;

export function Timeline({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const now = useServerNow();
  const when = (instant: number): string =>
    t('common.dayAndTime', { day: words.day(instant, now), time: words.time(instant) });
  return (
    <View role="list">
      {STEPS.map(([step, field]) => {
        const doneAt = booking[field];
        return (
          <Row key={step} role="listitem" gap="md" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, doneAt !== null && styles.done]}>
                {doneAt && <Icon icon={Check} size={16} tone="inverse" />}
              </View>
              {step !== 'finished' && (
                <View style={[styles.line, doneAt !== null && styles.done]} />
              )}
            </View>
            <Column grow style={styles.words}>
              <Text variant={doneAt ? 'strong' : 'body'} tone={doneAt ? 'default' : 'muted'}>
                {t(`tracking.step.${step}`)}
              </Text>
              {doneAt && (
                <Text variant="caption" tone="muted">
                  {when(Date.parse(doneAt))}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colour.hairline,
  },
  line: { flex: 1, width: 2, backgroundColor: colour.hairline },
  done: { backgroundColor: colour.leaf, borderColor: colour.leaf },
  words: { paddingBottom: space.md },
});
