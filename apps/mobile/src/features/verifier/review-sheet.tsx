import { formatPhone } from '@farm/shared';
import type { DriverReview } from '@farm/shared/contracts';
import { useState, type ReactNode } from 'react';
import { isRefusal } from '@/api';
import { useTranslation, useWords } from '@/i18n';
import { Button, Column, Note, Sheet, toast } from '@/ui';
import { Fact } from './fact';
import { LicenceView } from './licence-view';
import { nameOf } from './name-of';
import { RejectSheet } from './reject-sheet';
import { useApproveDriverMutation } from './verifier-api';

interface ReviewSheetProps {
  /** As it was when opened, so that an approval is of the details that were on screen. */
  driver: DriverReview;
  onClose: () => void;
}

export function ReviewSheet({ driver, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [isRejecting, setRejecting] = useState(false);
  const [approve, approval] = useApproveDriverMutation();
  const { userId, submittedAt, verifyStatus, rejectReason } = driver;
  if (isRejecting) return <RejectSheet driver={driver} onClose={onClose} />;

  const onApprove = async (): Promise<void> => {
    const { error } = await approve({ userId, submittedAt });
    if (!error) toast.success(t('verifier.approved'));
    else if (isRefusal(error, 'application_changed')) toast.error(error.message);
    else return;
    onClose();
  };

  const footer = (
    <>
      {approval.error ? <Note tone="danger">{words.failure(approval.error)}</Note> : null}
      {verifyStatus !== 'approved' && (
        <Button
          label={t('verifier.approve')}
          busy={approval.isLoading}
          onPress={() => void onApprove()}
        />
      )}
      {verifyStatus !== 'rejected' && (
        <Button
          compact
          kind="danger"
          label={t(verifyStatus === 'approved' ? 'verifier.withdrawApproval' : 'verifier.reject')}
          onPress={() => setRejecting(true)}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={nameOf(driver)} footer={footer} onClose={onClose}>
      {driver.flags.length > 0 && (
        <Note tone="danger">{driver.flags.map((flag) => t(`verifier.${flag}`)).join('\n')}</Note>
      )}
      <Column gap="xs">
        <Fact label={t('verifier.licenceNo')} value={driver.licenceNo} />
        <Fact label={t('verifier.vehicleReg')} value={driver.vehicleReg} />
      </Column>
      <LicenceView driver={driver} />
      <Column gap="xs">
        <Fact
          label={t('verifier.machines')}
          value={driver.machineTypes.map((type) => words.machine(type)).join(', ')}
        />
        <Fact label={t('verifier.village')} value={driver.village} />
        <Fact label={t('verifier.phone')} value={formatPhone(driver.phone)} />
        {rejectReason ? <Fact label={t('verifier.reason')} value={rejectReason} /> : null}
      </Column>
    </Sheet>
  );
}
