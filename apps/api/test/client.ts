import { io, type Socket } from 'socket.io-client';
import { Agent, request } from 'undici';

type Headers = Record<string, string>;

async function encode(body: unknown): Promise<{ body?: string | Buffer; type?: string }> {
  if (body === undefined) return {};
  if (typeof body === 'string' || Buffer.isBuffer(body)) return { body };
  if (!(body instanceof FormData)) return { body: JSON.stringify(body), type: 'application/json' };
  const form = new Response(body);
  return { type: form.headers.get('content-type')!, body: Buffer.from(await form.arrayBuffer()) };
}

/** Calls a server as one person. A reply's `body` is parsed JSON, or else text; `bytes` is raw. */
export function clientOf(server: { url: string; certificate: string }, token?: string) {
  const dispatcher = new Agent({ connect: { ca: server.certificate } });
  const sockets: Socket[] = [];

  async function call(method: string, path: string, payload?: unknown, headers: Headers = {}) {
    const { body, type } = await encode(payload);
    const reply = await request(server.url + path, {
      dispatcher,
      method: method as 'GET',
      body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(type && { 'content-type': type }),
        ...Object.fromEntries(Object.entries(headers).map(([k, v]) => [k.toLowerCase(), v])),
      },
    });
    const bytes = Buffer.from(await reply.body.arrayBuffer());
    const isJson = bytes.length > 0 && String(reply.headers['content-type']).includes('json');
    const text = bytes.toString();
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? JSON.parse(text) : text,
      bytes,
    };
  }

  return {
    call,
    get: (path: string, headers?: Headers) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) => call('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: Headers) => call('PUT', path, body, headers),
    patch: (path: string, body?: unknown, headers?: Headers) => call('PATCH', path, body, headers),

    /** A connected socket. `received(name)` lists the events of that name so far. */
    async connect() {
      const socket = io(server.url, {
        transports: ['websocket'],
        ca: server.certificate,
        auth: { token },
        forceNew: true,
        reconnection: false,
      });
      sockets.push(socket);
      const events: [string, unknown][] = [];
      socket.onAny((name, event) => events.push([name, event]));
      await new Promise<void>((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      const received = (name: string) => events.filter(([n]) => n === name).map(([, e]) => e);
      return Object.assign(socket, { received });
    },

    async close() {
      for (const socket of sockets) socket.close();
      await dispatcher.destroy();
    },
  };
}
