import type { MachineType, Tariff } from '@farm/shared';
import type { RateRecord } from '@farm/shared/contracts';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { nameOf } from '@/features/verifier/name-of';
import { useTranslation, useWords } from '@/i18n';
import { Button, Column, Divider, Row, StatusChip, Text } from '@/ui';
import { useTariffWords } from './tariff-words';

interface RateHistoryProps {
  machineType: MachineType;
  /** The newest first. */
  records: RateRecord[];
  onRevert: (tariff: Tariff) => void;
}

export function RateHistory({ machineType, records, onRevert }: RateHistoryProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const tariffWords = useTariffWords();
  if (records.length === 0) return null;
  return (
    <Column gap="md">
      <Text variant="section" heading>
        {t('common.history')}
      </Text>
      <Column gap="md" role="list" aria-label={t('common.history')}>
        {records.map(({ id, tariff, author, isSample, createdAt }, position) => (
          <Column key={id} gap="xs" role="listitem">
            <Text variant="strong">
              {tariff ? tariffWords(tariff, machineType) : t('verifier.withdrawn')}
            </Text>
            <Row wrap spread>
              <Column>
                <Text variant="small" tone="muted">
                  {author ? nameOf(author) : t('verifier.erased')}
                </Text>
                <Text variant="small" tone="muted">
                  {words.dateTime(Date.parse(createdAt))}
                </Text>
              </Column>
              {position === 0 && (
                <StatusChip label={t(isSample ? 'verifier.sample' : 'verifier.current')} />
              )}
              {position > 0 && tariff && (
                <Button
                  compact
                  kind="plain"
                  icon={Undo}
                  label={t('verifier.revert')}
                  onPress={() => onRevert(tariff)}
                />
              )}
            </Row>
            <Divider />
          </Column>
        ))}
      </Column>
    </Column>
  );
}
