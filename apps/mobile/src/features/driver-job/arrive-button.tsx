import { SECOND, type LngLat } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type ReactNode } from 'react';
import { serverNow } from '@/api';
import { takeStep } from '@/features/job-queue';
import { useTranslation, useWords } from '@/i18n';
import { getFix, getLocationPermission } from '@/platform/location';
import { useAppDispatch } from '@/store';
import { Button, ConfirmSheet, Text } from '@/ui';
import { doubtsAboutArrival, type ArrivalDoubts } from './arrival';

/** After this it is quicker to ask the driver. */
const FIX_WAIT = 3 * SECOND;

async function whereAmI(): Promise<LngLat | null> {
  if ((await getLocationPermission()) !== 'granted') return null;
  const tooLate = new Promise<null>((resolve) => setTimeout(resolve, FIX_WAIT, null));
  return (await Promise.race([getFix(), tooLate]))?.position ?? null;
}

export function ArriveButton({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [isLocating, setLocating] = useState(false);
  const [doubts, setDoubts] = useState<ArrivalDoubts | null>(null);
  const arrive = (): void => dispatch(takeStep(job.id, { action: 'arrive' }));

  const check = async (): Promise<void> => {
    setLocating(true);
    const found = doubtsAboutArrival(job, await whereAmI(), serverNow());
    setLocating(false);
    if (found) setDoubts(found);
    else arrive();
  };

  return (
    <>
      <Button
        icon={MapPinCheck}
        label={t('driver.job.arrive')}
        busy={isLocating}
        onPress={() => void check()}
      />
      {doubts && (
        <ConfirmSheet
          visible
          title={t('driver.job.askArrived')}
          confirmLabel={t('driver.job.yesArrived')}
          onConfirm={arrive}
          onClose={() => setDoubts(null)}
        >
          {doubts.kmAway !== null && (
            <Text variant="strong">{t('driver.job.far', { km: doubts.kmAway.toFixed(1) })}</Text>
          )}
          {doubts.isEarly && (
            <Text variant="strong">
              {t('driver.job.early', { when: words.when(job, serverNow()) })}
            </Text>
          )}
          <Text tone="muted">{t('driver.job.noCancelAfter')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
