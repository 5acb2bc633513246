import { formatWhole } from '@farm/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { ListRow, StatusChip } from '@/ui';

interface CoverageRowProps {
  label: string;
  detail?: string;
  rateCount: number;
  missingCount: number;
  onPress: () => void;
}

/** A state or a district. One that is not served yet is quiet, so that real gaps stand out. */
export function CoverageRow({ rateCount, missingCount, ...row }: CoverageRowProps): ReactNode {
  const { t } = useTranslation();
  if (rateCount === 0) return <ListRow {...row} detail={t('verifier.noRates')} />;
  const number = formatWhole(missingCount);
  const chip =
    missingCount === 0 ? (
      <StatusChip icon={Check} label={t('verifier.complete')} />
    ) : (
      <StatusChip tone="danger" label={t('verifier.missing', { number })} />
    );
  return <ListRow {...row} trailing={chip} />;
}
