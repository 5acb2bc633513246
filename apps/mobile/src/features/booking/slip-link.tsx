import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { ListRow } from '@/ui';
import { openSlip } from './open-booking';

export function SlipLink({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ReceiptIndianRupee}
      label={t('price.slip.title')}
      onPress={() => openSlip(bookingId)}
    />
  );
}
