import type { DriverReview } from '@farm/shared/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { nameOf } from './name-of';
import { ReasonSheet } from './reason-sheet';
import { useRejectDriverMutation } from './verifier-api';

interface RejectSheetProps {
  driver: Pick<DriverReview, 'userId' | 'name' | 'phone' | 'verifyStatus'>;
  onClose: () => void;
}

/** Rejects an application, or withdraws an approval. */
export function RejectSheet({ driver, onClose }: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reject] = useRejectDriverMutation();
  const action = driver.verifyStatus === 'approved' ? 'withdrawApproval' : 'reject';
  return (
    <ReasonSheet
      title={nameOf(driver)}
      message={t(`verifier.${action}Hint`)}
      confirmLabel={t(`verifier.${action}`)}
      doneMessage={t('verifier.rejected')}
      send={(reason) => reject({ userId: driver.userId, reason })}
      onClose={onClose}
    />
  );
}
