import { selectBookings } from '@/features/booking/bookings-store';
import { selectHeldRequests } from '@/features/driver-requests';
import { selectUser } from '@/features/session';
import { i18n } from '@/i18n';
import {
  dismissAllNotifications,
  dismissNotification,
  prepareNotifications,
  showNotification,
} from '@/platform/notifications';
import { startListening, type RootState } from '@/store';
import { requestMessage, statusMessage } from './messages';
import type { PushChannel, PushMessage } from './push-channel';

function openRequestIds(state: RootState): string[] {
  return selectHeldRequests(state).flatMap(({ request, isGone }) => (isGone ? [] : [request.id]));
}

function newsBetween(before: RootState, state: RootState): PushMessage[] {
  const known = openRequestIds(before);
  const requests = selectHeldRequests(state)
    .filter(({ request, isGone }) => !isGone && !known.includes(request.id))
    .map(({ request }) => requestMessage(request));

  const userId = selectUser(state)?.id;
  const statuses = new Map(selectBookings(before).map(({ id, status }) => [id, status]));
  const moves = selectBookings(state)
    .filter(({ id, status }) => (statuses.get(id) ?? status) !== status)
    .flatMap(
      (moved) => statusMessage(moved, moved.driverId === userId ? 'driver' : 'farmer') ?? [],
    );
  return [...requests, ...moves];
}

/** A phone that will not show a notification must still work. */
function ignoreFailure(): void {}

/**
 * Raises local notifications while the app is running. It watches what socket events do to the
 * store, so news that is fetched while the socket is down is raised too, and nothing twice.
 */
export class LocalPushChannel implements PushChannel {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private stopWatching: (() => void) | null = null;

  async register(): Promise<void> {
    this.stopWatching ??= startListening({
      predicate: (_, state, before) =>
        selectHeldRequests(state) !== selectHeldRequests(before) ||
        selectBookings(state) !== selectBookings(before),
      effect: (_, { getOriginalState, getState }) => this.announce(getOriginalState(), getState()),
    });
    await prepareNotifications(i18n.t('driver.push.channel')).catch(ignoreFailure);
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Also takes down what is showing, which names the person's work. */
  async unregister(): Promise<void> {
    this.stopWatching?.();
    this.stopWatching = null;
    await dismissAllNotifications().catch(ignoreFailure);
  }

  /** Raises a message as if it had come from the server. It is also the trigger for tests. */
  trigger(message: PushMessage): void {
    if (!this.stopWatching) return;
    showNotification(message).catch(ignoreFailure);
    for (const handler of this.handlers) handler(message);
  }

  private announce(before: RootState, state: RootState): void {
    const open = openRequestIds(state);
    for (const id of openRequestIds(before)) {
      if (!open.includes(id)) dismissNotification(id).catch(ignoreFailure);
    }
    for (const message of newsBetween(before, state)) this.trigger(message);
  }
}
