import type { ReactNode } from 'react';
import { useHomePlace } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { Note, Text } from '@/ui';
import { useLocalRates } from './use-local-rates';

/** Why there are no rates to show. */
export function RatesFailure(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { district, error, refetch } = useLocalRates();
  if (district || !error) return null;
  return (
    <Note tone="plain" action={{ label: t('common.retry'), onPress: () => void refetch() }}>
      {words.failure(error)}
    </Note>
  );
}

/** What the farmer should know about the rates shown. */
export function RatesNote(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const place = useHomePlace();
  const { district, error } = useLocalRates();
  const hasSamples = Object.values(district?.byMachine ?? {}).some((rate) => rate?.isSample);
  const lines = [
    !place && t('home.needPlace'),
    hasSamples && t('home.samples'),
    district && Boolean(error) && t('home.ratesFrom', { date: words.dateTime(district.checkedAt) }),
  ];
  return lines.filter(Boolean).map((line) => (
    <Text key={String(line)} variant="small" tone="muted">
      {line}
    </Text>
  ));
}
