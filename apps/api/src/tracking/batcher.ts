import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../http/refusal';

/** While the database is slow or down, more than this are refused, so memory stays bounded. */
const MAX_WAITING = 20_000;

interface Batch<Item, Result> {
  items: Item[];
  result: Promise<Result>;
}

/**
 * Runs `work` on many items at once: one batch at a time, and at most one every `gap` milliseconds.
 * An item that arrives in a quiet moment does not wait.
 */
export class Batcher<Item, Result> {
  private open: Batch<Item, Result> | null = null;
  private finished: Promise<unknown> = Promise.resolve();
  private nextTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly gap: number,
    private readonly work: (items: Item[]) => Promise<Result>,
  ) {}

  /** Settles with the result of the batch that the item went in. */
  add(item: Item): Promise<Result> {
    this.open ??= this.openBatch();
    if (this.open.items.length >= MAX_WAITING) return Promise.reject(new Refusal('unavailable'));
    this.open.items.push(item);
    return this.open.result;
  }

  async drain(): Promise<void> {
    await this.finished;
  }

  private openBatch(): Batch<Item, Result> {
    const items: Item[] = [];
    const turn = this.nextTurn;
    const result = turn.then(() => {
      this.open = null;
      return this.work(items);
    });
    this.finished = Promise.allSettled([result]);
    this.nextTurn = Promise.all([this.finished, turn.then(() => sleep(this.gap))]);
    return { items, result };
  }
}
