import { DURATIONS, SECOND, type LngLat } from '@farm/shared';
import { colour } from '@farm/shared/tokens';
import {
  Accuracy,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK = 'driver-position';

/** Android's fixes come with jitter, and one that is a little early must not double the gap. */
const LEEWAY = Platform.OS === 'android' ? 2 * SECOND : SECOND / 2;

let listener: ((position: LngLat) => Promise<void>) | null = null;
let latest: LngLat | null = null;
let reportedAt = -Infinity;
let timer: ReturnType<typeof setInterval> | undefined;

async function report(): Promise<void> {
  // A clock that was set back must not silence the phone.
  if (!latest || Math.abs(Date.now() - reportedAt) < DURATIONS.pingEvery - LEEWAY) return;
  reportedAt = Date.now();
  await listener?.(latest);
}

// In the background Android runs timers only while a task runs, so each fix is the clock, and the
// task stays open until the listener has finished.
defineTask<{ locations: LocationObject[] }>(TASK, async ({ data, error }) => {
  // The service has outlived the app that started it.
  if (!listener) return stopReportingPosition();
  const coords = error ? undefined : data.locations.at(-1)?.coords;
  latest = coords ? [coords.longitude, coords.latitude] : null;
  return report();
});

/**
 * Reports the position every ten seconds, parked or moving, on screen or in a pocket. It has to be
 * started on screen, and Android shows `notice` for as long as it runs.
 */
export async function startReportingPosition(
  notice: { title: string; body: string },
  onPosition: (position: LngLat) => Promise<void>,
): Promise<void> {
  listener = onPosition;
  await startLocationUpdatesAsync(TASK, {
    accuracy: Accuracy.High,
    timeInterval: DURATIONS.pingEvery,
    // Any distance filter would silence a parked phone.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      notificationColor: colour.action,
      killServiceOnDestroy: true,
    },
  });
  // An iPhone ignores the interval and may go quiet when still, but its timers keep running.
  if (Platform.OS === 'ios') timer ??= setInterval(() => void report(), DURATIONS.pingEvery);
}

export async function stopReportingPosition(): Promise<void> {
  clearInterval(timer);
  timer = undefined;
  listener = null;
  latest = null;
  reportedAt = -Infinity;
  // It may have been started again while the system was being asked.
  if ((await isTaskRegisteredAsync(TASK)) && !listener) await stopLocationUpdatesAsync(TASK);
}
