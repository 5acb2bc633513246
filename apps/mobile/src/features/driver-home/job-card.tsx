import type { Booking } from '@farm/shared/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingSummary } from '@/features/booking/booking-summary';
import { BookingStatusChip, Card, Row } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';

export function JobCard({ job }: { job: Booking }): ReactNode {
  return (
    <Card testID="job-card" onPress={() => router.push(`/job/${job.id}`)}>
      <BookingSummary booking={job} />
      <Row wrap spread>
        <BookingStatusChip status={job.status} />
        <FixedPrice price={job} variant="compact" />
      </Row>
    </Card>
  );
}
