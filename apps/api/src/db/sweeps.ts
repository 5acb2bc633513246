import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Log } from '../log';

interface Sweep {
  name: string;
  everyMs: number;
  work: () => Promise<unknown>;
  isChore?: boolean;
  running?: Promise<void>;
  timer?: NodeJS.Timeout;
}

/** Periodic work. Every node runs every sweep, so each must be safe beside a copy of itself. */
@Injectable()
export class Sweeps implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly sweeps: Sweep[] = [];
  private hasStopped = false;

  constructor(private readonly log: Log) {}

  /** Call it in a constructor or `onModuleInit`. The first run is at the start. */
  every(name: string, everyMs: number, work: () => Promise<unknown>): void {
    this.sweeps.push({ name, everyMs, work });
  }

  /** Upkeep that changes nothing a user sees, so neither the start nor `runAll` waits for it. */
  chore(name: string, everyMs: number, work: () => Promise<unknown>): void {
    this.sweeps.push({ name, everyMs, work, isChore: true });
  }

  /** Runs each sweep now, after any run that is under way. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps.filter(({ isChore }) => !isChore)) {
      await sweep.running;
      await this.run(sweep);
    }
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.runAll();
    for (const sweep of this.sweeps) {
      sweep.timer = setInterval(() => void this.run(sweep), sweep.everyMs).unref();
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.hasStopped = true;
    for (const sweep of this.sweeps) clearInterval(sweep.timer);
    await Promise.all(this.sweeps.map(async (sweep) => sweep.running));
  }

  private async run(sweep: Sweep): Promise<void> {
    if (this.hasStopped) return;
    sweep.running ??= Promise.resolve()
      .then(sweep.work)
      .catch((error: unknown) => this.log.error('sweep failed', error, { sweep: sweep.name }))
      .then(() => (sweep.running = undefined));
    await sweep.running;
  }
}
