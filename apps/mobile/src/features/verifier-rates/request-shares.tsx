import { colour, radius, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Column, Row, Text } from '@/ui';
import { usePriceSignalsQuery, type Subject } from './rate-admin-api';

const OUTCOMES = ['accepted', 'declined', 'expired'] as const;

/** How recent requests ended. Many declines suggest that the rate is too low. */
export function RequestShares({ region, machineType }: Subject): ReactNode {
  const { t } = useTranslation();
  const signal = usePriceSignalsQuery(region).currentData?.find(
    (each) => each.machineType === machineType,
  );
  const total = signal ? signal.accepted + signal.declined + signal.expired : 0;
  if (!signal || total === 0) return null;
  const share = (outcome: (typeof OUTCOMES)[number]): { flex: number } => ({
    flex: signal[outcome] / total,
  });
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        {t('verifier.requests', { number: total })}
      </Text>
      <View aria-hidden style={styles.bar}>
        {OUTCOMES.map((outcome) => (
          <View key={outcome} style={[styles[outcome], share(outcome)]} />
        ))}
      </View>
      <Row wrap gap="md" style={styles.legend}>
        {OUTCOMES.map((outcome) => (
          <Row key={outcome} gap="xs">
            <View style={[styles.dot, styles[outcome]]} />
            <Text variant="caption">
              {t(`verifier.${outcome}`, { percent: Math.round(share(outcome).flex * 100) })}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.round },
  legend: { rowGap: 0 },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
  accepted: { backgroundColor: colour.leaf },
  declined: { backgroundColor: colour.danger },
  expired: { backgroundColor: colour.gold },
});
