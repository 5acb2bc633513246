import { formatWhole } from '@farm/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { StatusChip } from '@/ui';

export function MissingChip({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return <StatusChip icon={Check} label={t('verifier.complete')} />;
  return <StatusChip tone="danger" label={t('verifier.missing', { number: formatWhole(count) })} />;
}
