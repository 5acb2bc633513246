import { ASSIGNED_STATUSES } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { BookingFrame } from '@/features/booking/booking-frame';
import { BookingSummary } from '@/features/booking/booking-summary';
import { CancelButton } from '@/features/booking/cancel-button';
import { PersonRow } from '@/features/booking/person-row';
import { ReportButtons } from '@/features/booking/report-buttons';
import { SlipLink } from '@/features/booking/slip-link';
import { WithBooking } from '@/features/booking/with-booking';
import { LocationNote } from '@/features/driver-duty';
import { QueueNotes, selectQueuedSteps, takeStep, withQueuedSteps } from '@/features/job-queue';
import { SiteMap } from '@/features/map/site-map';
import { useTranslation } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { Button, Column, EmptyState, Note } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';
import { ArriveButton } from './arrive-button';
import { CompleteButton } from './complete-button';
import { NavigateButton } from './navigate-button';
import { ProgressCard } from './progress-card';

function NextStep({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (job.status === 'accepted') return <ArriveButton job={job} />;
  if (job.status === 'in_progress') return <CompleteButton job={job} />;
  const start = (): void => dispatch(takeStep(job.id, { action: 'start' }));
  return <Button icon={Play} label={t('driver.job.start')} onPress={start} />;
}

function OpenJob({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  return (
    <BookingFrame booking={job} footer={<NextStep job={job} />}>
      <LocationNote />
      {job.hasProblem && <Note tone="danger">{t('tracking.problem')}</Note>}
      {job.status === 'in_progress' && <ProgressCard job={job} />}
      <QueueNotes />
      <BookingSummary booking={job} />
      <FixedPrice price={job} variant="line" />
      <SiteMap site={job} routeLine={job.routeLine} height={160} />
      <NavigateButton job={job} />
      {job.note ? (
        <Note tone="plain" icon={MessageSquareText} title={t('driver.job.note')}>
          {job.note}
        </Note>
      ) : null}
      <PersonRow side="farmer" booking={job} />
      <Note tone="plain" icon={Check}>
        {t(`price.included.${job.unit}`)}
      </Note>
      <Note tone="plain">{t(`price.terms.${job.unit}`)}</Note>
      <Column>
        <SlipLink bookingId={job.id} />
        <ReportButtons booking={job} side="driver" />
      </Column>
      <CancelButton booking={job} side="driver" />
    </BookingFrame>
  );
}

function FinishedJob({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  const done = <Button label={t('common.done')} onPress={() => router.dismissTo('/driver')} />;
  return (
    <BookingFrame booking={job} footer={done}>
      <QueueNotes />
      <EmptyState
        icon={CircleCheck}
        title={t('driver.job.done')}
        message={job.paymentMethod ? t(`price.paidBy.${job.paymentMethod}`) : undefined}
      />
      <FixedPrice price={job} variant="line" />
      <SlipLink bookingId={job.id} />
    </BookingFrame>
  );
}

function Job({ booking }: { booking: Booking }): ReactNode {
  const steps = useAppSelector(selectQueuedSteps);
  const job = useMemo(() => withQueuedSteps(booking, steps), [booking, steps]);
  // Starting work goes back to the top of the page, where the slider is.
  const stage = job.status === 'in_progress' ? 'working' : 'coming';
  if (ASSIGNED_STATUSES.includes(job.status)) return <OpenJob key={stage} job={job} />;
  if (job.status === 'completed') return <FinishedJob job={job} />;
  return <Redirect href={`/booking/${job.id}`} />;
}

/** A job as its driver works it. Steps show at once, whether or not they have been sent. */
export function JobScreen(): ReactNode {
  return <WithBooking Show={Job} />;
}
