import { SECOND } from '@farm/shared';

const DRAIN_LIMIT = 20 * SECOND;

/**
 * Resolves at SIGINT or SIGTERM. Call it before starting, so that an early signal stops cleanly
 * too. Repeats are ignored, since a terminal and npm may each pass on the same Ctrl-C.
 */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      setTimeout(() => {
        console.error(`Could not finish within ${DRAIN_LIMIT / SECOND} s. Stopping now.`);
        process.exit(1);
      }, DRAIN_LIMIT);
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}
