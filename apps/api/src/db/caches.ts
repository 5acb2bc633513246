import { randomUUID } from 'node:crypto';
import { MINUTE } from '@farm/shared';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Log } from '../log';
import { Database } from './database';

const CHANNEL = 'cache';

/** The longest that a value outlives its row, should a node die between a commit and its notice. */
const LIFETIME = MINUTE;

export interface Cache<Value> {
  get(key: string, load: () => Promise<Value>): Value | Promise<Value>;
  /** Call it after the commit. It reaches every node. With no key, it forgets everything. */
  forget(key?: string): Promise<void>;
}

interface CacheOptions {
  max: number;
  /** Runs on every node. With no key, anything may have changed. */
  onForget?: (key?: string) => Promise<void>;
}

type Notice = [node: string, cache: string, key: string | null];

/**
 * Rows kept in memory. Changes are announced through the database itself, so a node that can read
 * a row can also hear of its change. While a node cannot hear, it keeps nothing.
 */
@Injectable()
export class Caches implements OnModuleInit {
  private readonly node = randomUUID();
  private readonly drops = new Map<string, (key?: string) => Promise<void>>();
  private isListening = false;

  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  create<Value>(name: string, { max, onForget }: CacheOptions): Cache<Value> {
    const entries = new LRUCache<string, { value: Value | Promise<Value> }>({ max, ttl: LIFETIME });

    const drop = async (key?: string): Promise<void> => {
      if (key === undefined) entries.clear();
      else entries.delete(key);
      if (!this.isListening) return;
      await onForget?.(key).catch((error: unknown) => this.log.error('refresh failed', error));
    };
    this.drops.set(name, drop);

    return {
      get: (key, load) => {
        if (!this.isListening) return load();
        const known = entries.get(key);
        if (known) return known.value;
        // The entry exists from the start of the load, so a change during the load removes it.
        const loading = Promise.resolve(load());
        const entry: { value: Value | Promise<Value> } = { value: loading };
        entries.set(key, entry);
        loading.then(
          (value) => (entry.value = value),
          () => entries.delete(key),
        );
        return loading;
      },
      forget: async (key) => {
        await Promise.all([drop(key), this.announce([this.node, name, key ?? null])]);
      },
    };
  }

  onModuleInit(): Promise<void> {
    return this.database.listen(CHANNEL, {
      onMessage: (payload) => {
        const [node, name, key]: Notice = JSON.parse(payload);
        if (node !== this.node) void this.drops.get(name)?.(key ?? undefined);
      },
      onListening: (isListening) => {
        this.isListening = isListening;
        for (const drop of this.drops.values()) void drop();
      },
    });
  }

  private async announce(notice: Notice): Promise<void> {
    await this.database.db
      .execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`)
      .catch((error: unknown) => this.log.error('could not tell other nodes of a change', error));
  }
}
