import type { Booking } from '@farm/shared/contracts';
import { Redirect } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { resumed } from '@/api';
import { BookingStrip } from '@/features/booking/booking-strip';
import { goOffline, goOnline, LocationNote } from '@/features/driver-duty';
import { RequestList } from '@/features/driver-requests';
import { QueueNotes, selectOpenJobs } from '@/features/job-queue';
import { useUser } from '@/features/session';
import { useTranslation } from '@/i18n';
import { useAppDispatch, useAppSelector, type RootState } from '@/store';
import { MintHeader, Screen, StatusChip } from '@/ui';
import { NotWorking } from './not-working';
import { OnlineSwitch } from './online-switch';

function selectCurrentJob(state: RootState): Booking | undefined {
  const jobs = selectOpenJobs(state).filter(({ hasProblem }) => !hasProblem);
  return jobs.find(({ status }) => status !== 'accepted') ?? jobs[0];
}

export function DriverHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const job = useAppSelector(selectCurrentJob);
  const [isSwitching, setSwitching] = useState(false);
  if (!user) return null;
  if (!user.driver) return <Redirect href="/onboarding" />;
  const { online, ratingAvg, ratingCount } = user.driver;

  const toggle = (): void => {
    if (isSwitching) return;
    setSwitching(true);
    void dispatch(online ? goOffline() : goOnline()).finally(() => setSwitching(false));
  };

  const rating = ratingCount > 0 && (
    <StatusChip tone="gold" icon={Star} label={ratingAvg.toFixed(1)} />
  );
  return (
    <Screen
      onRefresh={() => dispatch(resumed())}
      header={
        <MintHeader title={user.name ?? t('common.home')} trailing={rating}>
          <OnlineSwitch isOnline={online} isBusy={isSwitching} onPress={toggle} />
        </MintHeader>
      }
    >
      <LocationNote />
      <QueueNotes />
      {job && <BookingStrip booking={job} />}
      {online ? <RequestList /> : <NotWorking user={user} onGoOnline={toggle} />}
    </Screen>
  );
}
