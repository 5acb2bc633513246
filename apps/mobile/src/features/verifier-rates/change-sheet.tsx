import { BIG_CHANGE_PERCENT, isBigChange, type MachineType, type Tariff } from '@farm/shared';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Card, Column, ConfirmSheet, Text } from '@/ui';
import { useTariffWords } from './tariff-words';

interface ChangeSheetProps {
  machineType: MachineType;
  before: Tariff | null;
  /** Null for a withdrawal. */
  after: Tariff | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a big change, a revert or a withdrawal, with the old rate above the new. */
export function ChangeSheet({ machineType, before, after, ...sheet }: ChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const tariffWords = useTariffWords();
  const change =
    before && after && isBigChange(before, after)
      ? t('verifier.bigChange', { percent: BIG_CHANGE_PERCENT })
      : t('verifier.revert');
  return (
    <ConfirmSheet
      {...sheet}
      visible
      danger={!after}
      title={after ? change : t('verifier.withdraw')}
      message={after ? undefined : t('verifier.withdrawWarning')}
      confirmLabel={t(after ? 'verifier.confirmChange' : 'verifier.withdraw')}
    >
      <Card sunken>
        {(['before', 'after'] as const).map((when) => (
          <Column key={when}>
            <Text variant="small" tone="muted">
              {t(`verifier.${when}`)}
            </Text>
            <Text variant="strong">{tariffWords({ before, after }[when], machineType)}</Text>
          </Column>
        ))}
      </Card>
    </ConfirmSheet>
  );
}
