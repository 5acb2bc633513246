import { isTrackable, SECOND, workSpan, type LngLat } from '@farm/shared';
import type { Booking, Ping } from '@farm/shared/contracts';
import { selectConnection, serverNow } from '@/api';
import { refreshRequests } from '@/features/driver-requests';
import { replayQueue, selectOpenJobs } from '@/features/job-queue';
import { socket } from '@/realtime';
import { store, type RootState } from '@/store';
import { sendPing } from './duty-api';
import { selectIsOnline } from './online';

/** With the socket down, this is how new requests are heard of. */
const LIST_EVERY = 30 * SECOND;

/** The job whose farmer may watch the driver now, with work under way coming first. */
export function selectFollowedJobId(state: RootState, now: number): string | undefined {
  const isFollowed = (job: Booking): boolean => {
    const scheduledFor = Date.parse(job.scheduledFor);
    const from = Date.parse(job.startedAt ?? job.acceptedAt ?? job.scheduledFor);
    const { endsAt } = workSpan(scheduledFor, job.estimatedMinutes, from);
    return isTrackable({ ...job, scheduledFor, endsAt }, now);
  };
  const jobs = selectOpenJobs(state).filter(isFollowed);
  const atWork = jobs.find(({ status }) => status !== 'accepted');
  return (atWork ?? jobs.find(({ hasSetOff }) => hasSetOff) ?? jobs[0])?.id;
}

/** Five places are about a metre. More would only cost the driver data. */
function toMetre(degrees: number): number {
  return Number(degrees.toFixed(5));
}

let listedAt = 0;

async function pingOverHttps(ping: Ping): Promise<void> {
  const { error } = await store.dispatch(sendPing.initiate(ping, { track: false }));
  if (error || !selectIsOnline(store.getState())) return;
  if (Math.abs(Date.now() - listedAt) < LIST_EVERY) return;
  listedAt = Date.now();
  await store.dispatch(refreshRequests());
}

/** One beat of a working driver's phone. In the background nothing else is sure to run. */
export async function sendPosition([lng, lat]: LngLat): Promise<void> {
  if (selectConnection(store.getState()) === 'offline') return;
  const bookingId = selectFollowedJobId(store.getState(), serverNow());
  const ping = { bookingId, lat: toMetre(lat), lng: toMetre(lng) };
  // No acknowledgement is asked for: the socket's own heartbeat finds a dead line.
  if (socket.connected) socket.emit('ping', ping);
  else await pingOverHttps(ping);
  await replayQueue();
}
