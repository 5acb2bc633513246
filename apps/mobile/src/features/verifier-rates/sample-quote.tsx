import { formatRupees, minimumApplies, priceOf, type Tariff, type Unit } from '@farm/shared';
import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Card, Column, Row, Text } from '@/ui';

/** A small job, where the minimum usually bites, and a typical one. */
const QUANTITIES: Record<Unit, number[]> = { acre: [0.5, 2], km: [5, 20], hour: [1, 4] };

interface SampleQuoteProps {
  unit: Unit;
  tariff: Tariff;
  before: Tariff | null;
}

export function SampleQuote({ unit, tariff, before }: SampleQuoteProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <Card sunken label={t('verifier.sampleQuote')}>
      <Text variant="label" tone="muted">
        {t('verifier.sampleQuote')}
      </Text>
      {QUANTITIES[unit].map((quantity) => {
        const price = priceOf({ quantity, unit }, tariff);
        const was = before && priceOf({ quantity, unit }, before).total;
        return (
          <Column key={quantity}>
            <Row>
              <Text grow>
                {`${words.quantity(quantity, unit)} × ${formatRupees(tariff.pricePerUnit)}`}
              </Text>
              <Text variant="cardTitle">{formatRupees(price.total)}</Text>
            </Row>
            <Row top>
              <Text variant="caption" tone="muted" grow>
                {minimumApplies(price) ? t('verifier.minCharge') : null}
              </Text>
              {was !== null && was !== price.total && (
                <Text variant="caption" tone="muted">
                  {t('verifier.was', { before: formatRupees(was) })}
                </Text>
              )}
            </Row>
          </Column>
        );
      })}
    </Card>
  );
}
