import { formatQuantity } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { colour, radius } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Card, Column, Row, Text } from '@/ui';
import { ProgressRing } from '@/ui/progress-ring';

export function WorkProgress({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { progressPct, quantity, unit, machineType } = booking;
  const label =
    machineType === 'sprayer'
      ? t('tracking.sprayed', {
          done: formatQuantity(Math.round(quantity * progressPct) / 100, unit),
          quantity: words.quantity(quantity, unit),
        })
      : t('tracking.progress');
  const filled = { width: `${progressPct}%` } as const;
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing percent={progressPct} size={80}>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
            {progressPct}%
          </Text>
        </ProgressRing>
        <Column grow gap="sm">
          <Text variant="strong">{label}</Text>
          <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={progressPct}
            style={styles.track}
          >
            <View style={[styles.bar, filled]} />
          </View>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.round, backgroundColor: colour.hairline },
  bar: { flex: 1, borderRadius: radius.round, backgroundColor: colour.leaf },
});
