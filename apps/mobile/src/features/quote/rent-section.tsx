import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useConnection } from '@/api';
import { DistrictChoices, type DraftQuote } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { Column, Note, SkeletonCards, Text } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';

/** The rent, or what stands in its way. */
export function RentSection({ quote }: { quote: DraftQuote }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const isOnline = useConnection() === 'online';
  const { place, pricing, error, retry } = quote;

  if (place?.mustAskRegion) return <DistrictChoices regions={place.regions} chosen={null} />;
  if (pricing.status === 'no_rate' || pricing.status === 'no_service') {
    return <Note tone="danger">{t(`refusals.${pricing.status}`)}</Note>;
  }
  if (pricing.status === 'unknown') {
    return (
      <Note tone="plain" action={{ label: t('common.retry'), onPress: retry }}>
        {t('quote.noPrice')}
      </Note>
    );
  }
  if (pricing.status !== 'priced') return <SkeletonCards count={1} height={200} />;

  return (
    <Column gap="md">
      <FixedPrice variant="card" price={pricing.price} />
      {(!isOnline || Boolean(error)) && (
        <Text variant="small" tone="muted">
          {t('home.ratesFrom', { date: words.dateTime(pricing.checkedAt) })}
        </Text>
      )}
      {pricing.isSample && (
        <Text variant="small" tone="muted">
          {t('home.samples')}
        </Text>
      )}
      <Note icon={Banknote} title={t('quote.payAfter')} />
    </Column>
  );
}
