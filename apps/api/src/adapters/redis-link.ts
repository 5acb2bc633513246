import { SECOND } from '@farm/shared';
import type { Redis } from 'ioredis';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';

/** Events are only a cue. Queued through an outage, they would fill memory and arrive stale. */
function dropUnsendable(client: Redis): void {
  const publish = client.publish.bind(client);
  client.publish = async (channel, message) =>
    client.status === 'ready' ? publish(channel, message).catch(() => 0) : 0;
}

/** The connections that join several nodes. Both are undefined on a single node. */
export class RedisLink {
  private constructor(
    readonly client?: Redis,
    readonly subscriber?: Redis,
  ) {}

  static async open(url: string | undefined, log: Log): Promise<RedisLink> {
    if (!url) return new RedisLink();
    const { Redis } = await import('ioredis');
    const client = new Redis(url, {
      lazyConnect: true,
      // The Socket.IO adapter handles no rejections, so a failed command would end the process.
      maxRetriesPerRequest: null,
      retryStrategy: (tries) => Math.min(tries * 100, SECOND),
    });
    const subscriber = client.duplicate();
    dropUnsendable(client);
    const link = new RedisLink(client, subscriber);

    let fault: Error | undefined;
    let hasConnected = false;
    client.on('ready', () => {
      if (fault) log.info('Redis is back');
      fault = undefined;
    });
    for (const connection of [client, subscriber]) {
      connection.on('error', (error: Error) => {
        if (hasConnected && !fault) log.error('Redis is out of reach', error);
        fault = error;
      });
    }
    try {
      await Promise.all([client.connect(), subscriber.connect()]);
    } catch (error) {
      link.close();
      throw new OperatorError(`REDIS_URL cannot be reached. ${fault ?? error}`);
    }
    hasConnected = true;
    return link;
  }

  close(): void {
    this.client?.disconnect();
    this.subscriber?.disconnect();
  }
}
