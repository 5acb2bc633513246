import { describeContract } from '@farm/fake-api/contract-suite';
import { io } from 'socket.io-client';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from '../test/server';

let server: TestServer;
let verifier;

beforeAll(async () => {
  server = await startTestServer();
  verifier = await server.signIn('verifier');
});
afterAll(() => server.close());

describeContract('The server', () => ({
  async fetch(path, { method, body, headers }) {
    const { status, bytes } = await server.anonymous.call(method, path, body, headers);
    return { status, text: async () => bytes.toString() };
  },
  connect: (token) =>
    io(server.url, {
      transports: ['websocket'],
      ca: server.certificate,
      auth: { token },
      forceNew: true,
    }),
  codeFor: (phone) => server.codeFor(phone),
  verifierToken: () => verifier.token,
  now: () => server.clock.now(),
  advance: (milliseconds) => server.advance(milliseconds),
}));
