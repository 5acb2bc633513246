import { startOfIndianDay } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { bookingsApi } from '@/features/booking/bookings-api';
import { QueueNotes, selectOpenJobs } from '@/features/job-queue';
import { useTranslation, useWords } from '@/i18n';
import { useAppSelector } from '@/store';
import { Column, EmptyState, QueryView, Row, Screen, Text } from '@/ui';
import { JobCard } from './job-card';

/** Work left over from an earlier day counts as today's. */
function byDay(jobs: readonly Booking[], now: number): [day: number, jobs: Booking[]][] {
  const days = new Map<number, Booking[]>();
  for (const job of jobs) {
    const day = startOfIndianDay(Math.max(Date.parse(job.scheduledFor), now));
    days.set(day, [...(days.get(day) ?? []), job]);
  }
  return [...days];
}

function Day({ title, jobs }: { title: string; jobs: Booking[] }): ReactNode {
  const { t } = useTranslation();
  const total = jobs.reduce((sum, job) => sum + job.total, 0);
  return (
    <Column gap="md">
      <Row wrap spread>
        <Text variant="section" heading>
          {title}
        </Text>
        <Text variant="strong" tone="green">
          {t('driver.jobs.dayTotal', { count: jobs.length, total })}
        </Text>
      </Row>
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </Column>
  );
}

export function MyJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const now = useServerNow();
  const query = bookingsApi.useGetLiveBookingsQuery();
  const days = byDay(useAppSelector(selectOpenJobs), now);
  return (
    <Screen title={t('common.tabs.jobs')} onRefresh={query.refetch}>
      <QueueNotes />
      {days.map(([day, jobs]) => (
        <Day key={day} title={words.day(day, now)} jobs={jobs} />
      ))}
      {days.length === 0 && (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={CalendarDays}
              title={t('driver.jobs.noneTitle')}
              message={t('driver.jobs.noneMessage')}
              action={{
                label: t('common.notFound.goHome'),
                onPress: () => router.navigate('/driver'),
              }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
