import { setImmediate } from 'node:timers/promises';

/**
 * Lets many callers share one read without any getting an old answer: each is given the result of
 * a read that began after it asked.
 */
export function sharedRead<T>(read: () => Promise<T>): () => Promise<T> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | undefined;

  async function readNext(): Promise<T> {
    await running;
    // The requests that arrived in this turn of the event loop join in.
    await setImmediate();
    waiting = undefined;
    const result = read();
    running = Promise.allSettled([result]);
    return result;
  }

  return () => (waiting ??= readNext());
}
