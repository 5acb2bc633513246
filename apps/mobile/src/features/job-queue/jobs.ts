import { ASSIGNED_STATUSES, judgeStep } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { createSelector } from '@reduxjs/toolkit';
import { selectBooking, selectBookings } from '@/features/booking/bookings-store';
import { selectUser } from '@/features/session';
import type { AppThunk, RootState } from '@/store';
import { selectQueue, stepQueued, type JobStep, type QueuedStep } from './queue-slice';

export function selectQueuedSteps(state: RootState): QueuedStep[] {
  return selectQueue(state).steps;
}

/** A booking as it will be once the queued steps are sent. */
export function withQueuedSteps(booking: Booking, steps: readonly QueuedStep[]): Booking {
  let job = booking;
  for (const { bookingId, step } of steps) {
    const verdict = bookingId === job.id ? judgeStep(job, 'driver', step) : null;
    if (verdict?.outcome === 'change') job = { ...job, ...verdict.changes };
  }
  return job;
}

/** The work that the driver holds and has not finished, soonest first. */
export const selectOpenJobs = createSelector(
  [selectBookings, selectQueuedSteps, (state: RootState) => selectUser(state)?.id],
  (bookings, steps, userId) =>
    bookings
      .filter(({ driverId }) => driverId === userId)
      .map((booking) => withQueuedSteps(booking, steps))
      .filter(({ status }) => ASSIGNED_STATUSES.includes(status))
      .sort((one, other) => Date.parse(one.scheduledFor) - Date.parse(other.scheduledFor)),
);

/** Takes a step at once on the phone, with or without a signal. A double tap adds nothing. */
export function takeStep(bookingId: string, step: JobStep): AppThunk {
  return (dispatch, getState) => {
    const booking = selectBooking(getState(), bookingId);
    const driverId = selectUser(getState())?.id;
    if (!booking || !driverId) return;
    const job = withQueuedSteps(booking, selectQueuedSteps(getState()));
    if (judgeStep(job, 'driver', step).outcome !== 'change') return;
    dispatch(stepQueued({ driverId, bookingId, step }));
  };
}
