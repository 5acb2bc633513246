import { LIMITS, MINUTE } from '@farm/shared';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { RedisLink } from '../adapters/redis-link';
import { Clock } from '../clock';
import { Refusal } from '../http/refusal';

interface Window {
  endsAt: number;
  count: number;
}

const MAX = LIMITS.requestsPerUserPerMinute;

/** Gives the count in the minute that began with the user's first request, and the time left. */
const COUNT_SCRIPT = `
  local count = redis.call('incr', KEYS[1])
  if count == 1 then redis.call('pexpire', KEYS[1], ${MINUTE}) end
  return {count, redis.call('pttl', KEYS[1])}`;

/**
 * Each node decides from its own count, and learns the other nodes' from Redis in the background.
 * No request waits for Redis, and in an outage the limit still holds on each node.
 */
@Injectable()
export class RequestLimit {
  private readonly windows = new LRUCache<string, Window>({ max: 100_000 });

  constructor(
    private readonly clock: Clock,
    private readonly redis: RedisLink,
  ) {}

  /** Counts one request or socket event, and gives the refusal when it is one too many. */
  count(userId: string): Refusal | undefined {
    const now = this.clock.now();
    let window = this.windows.get(userId);
    if (!window || window.endsAt <= now) {
      window = { endsAt: now + MINUTE, count: 0 };
      this.windows.set(userId, window);
    }
    if (++window.count > MAX) return new Refusal('too_many_requests', { max: MAX });
    if (this.redis.client?.status === 'ready') this.share(userId, window).catch(() => {});
    return undefined;
  }

  private async share(userId: string, window: Window): Promise<void> {
    const reply = await this.redis.client?.eval(COUNT_SCRIPT, 1, `fmr:requests:${userId}`);
    const [count, msLeft] = reply as [number, number];
    if (count <= window.count) return;
    window.count = count;
    window.endsAt = this.clock.now() + msLeft;
  }
}
