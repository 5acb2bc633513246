import { anchorOf } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { takeStep } from '@/features/job-queue';
import { useTranslation } from '@/i18n';
import { navigateTo } from '@/platform/links';
import { useAppDispatch } from '@/store';
import { Button, toast } from '@/ui';

/** Leads to the work, and for a trolley that has reached its pickup, on to the drop. */
export function NavigateButton({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isComing = job.status === 'accepted';
  const place = isComing ? anchorOf(job) : job.drop?.coordinates;
  if (!place) return null;

  const go = async (): Promise<void> => {
    dispatch(takeStep(job.id, { action: 'set-off' }));
    if (!(await navigateTo(place))) toast.error(t('driver.job.noMapsApp'));
  };

  const trolleyLabel = t(isComing ? 'driver.job.toPickup' : 'driver.job.toDrop');
  const label = job.drop ? trolleyLabel : t('driver.job.navigate');
  return <Button kind="outlined" icon={Navigation} label={label} onPress={() => void go()} />;
}
