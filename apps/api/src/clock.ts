/** The server's only source of the time, in epoch milliseconds. Tests supply one that moves. */
export class Clock {
  now(): number {
    return Date.now();
  }
}
