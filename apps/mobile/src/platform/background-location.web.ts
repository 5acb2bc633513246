// A browser has no service: positions are reported for as long as the page is open.
import { DURATIONS, type LngLat } from '@farm/shared';
import { watchFixes } from './location';

let stop: (() => void) | null = null;

export function startReportingPosition(
  _notice: { title: string; body: string },
  onPosition: (position: LngLat) => Promise<void>,
): Promise<void> {
  stop?.();
  let latest: LngLat | null = null;
  const report = (): void => void (latest && onPosition(latest));
  const stopWatching = watchFixes((fix) => {
    const wasLost = !latest;
    latest = fix?.position ?? null;
    if (wasLost) report();
  });
  const timer = setInterval(report, DURATIONS.pingEvery);
  stop = () => {
    stopWatching();
    clearInterval(timer);
  };
  return Promise.resolve();
}

export function stopReportingPosition(): Promise<void> {
  stop?.();
  stop = null;
  return Promise.resolve();
}
