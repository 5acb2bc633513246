import { isLive, type Party, type Step } from '@farm/shared';
import {
  bookingsQuery,
  completionBody,
  newBooking,
  newRating,
  newReport,
  progressBody,
  reasonBody,
  type Booking,
} from '@farm/shared/contracts';
import { parse, type Call, type Routes } from './call';
import { book } from './new-job';
import { rateJob, report, takeStep } from './steps';
import { bookingView, partyOf } from './views';
import { Refused, type Job } from './world';

function find({ world, user }: Call, id: string): [Job, Party] {
  const job = world.jobs.get(id);
  const party = job && partyOf(job, user);
  if (!job || !party) throw new Refused('not_found');
  return [job, party];
}

function show(call: Call, id = call.id): Booking {
  const [job, party] = find(call, id);
  if (party === 'offered') throw new Refused('not_found');
  return bookingView(call.world, job, party);
}

function stepRoute(stepFrom: (body: unknown) => Step): (call: Call) => Booking {
  return (call) => {
    takeStep(call.world, ...find(call, call.id), stepFrom(call.body), call.user);
    return show(call);
  };
}

function list(call: Call): Booking[] {
  const { limit, before, live } = parse(bookingsQuery, call.query);
  const { id, role } = call.user;
  const mine = [...call.world.jobs.values()]
    .filter((job) => (role === 'driver' ? job.driverId : job.farmerId) === id)
    .reverse();
  const after = mine.findIndex((job) => job.id === before);
  return mine
    .slice(after + 1)
    .filter((job) => !before || after >= 0 || Date.parse(job.createdAt) < Date.parse(before))
    .filter((job) => !live || isLive(job.status))
    .slice(0, limit)
    .map((job) => show(call, job.id));
}

const BARE_ACTIONS = ['accept', 'set-off', 'arrive', 'start', 'confirm-paid'] as const;

export const bookingRoutes: Routes = {
  'GET /bookings': list,
  'GET /bookings/:id': (call) => show(call),
  'POST /bookings': async (call) => {
    const key = call.headers.get('idempotency-key');
    const job = await book(call.world, call.user, parse(newBooking, call.body), key);
    return show(call, job.id);
  },
  ...Object.fromEntries(
    BARE_ACTIONS.map((action) => [`POST /bookings/:id/${action}`, stepRoute(() => ({ action }))]),
  ),
  'POST /bookings/:id/progress': stepRoute((body) => ({
    action: 'progress',
    ...parse(progressBody, body),
  })),
  'POST /bookings/:id/complete': stepRoute((body) => ({
    action: 'complete',
    ...parse(completionBody, body),
  })),
  'POST /bookings/:id/cancel': stepRoute((body) => ({
    action: 'cancel',
    ...parse(reasonBody, body),
  })),
  'POST /bookings/:id/close': stepRoute((body) => ({
    action: 'close',
    ...parse(reasonBody, body),
  })),
  'POST /bookings/:id/decline': (call) => {
    const [job, party] = find(call, call.id);
    if (party !== 'offered') throw new Refused('not_allowed');
    job.notFor.add(call.user.id);
  },
  'POST /bookings/:id/report': (call) => {
    report(call.world, ...find(call, call.id), parse(newReport, call.body).kind);
    return show(call);
  },
  'POST /ratings': (call) => {
    const rating = parse(newRating, call.body);
    return rateJob(call.world, ...find(call, rating.bookingId), rating);
  },
};
