import { EventEmitter } from 'node:events';
import { FakeApi } from '@farm/fake-api';

const EVENTS = [
  'connect',
  'connect_error',
  'disconnect',
  'booking:status',
  'booking:progress',
  'driver:location',
  'request:new',
  'request:gone',
];

/** The in-memory API. Each test gets a new one. */
export let fake = new FakeApi();

export function replaceFake(options) {
  fake = new FakeApi(options);
  return fake;
}

/** What `io()` returns in tests: one socket for the app's life, joined to the current fake API. */
export function fakeIo(_url, { auth }) {
  const incoming = new EventEmitter().setMaxListeners(0);
  let link = null;
  const socket = {
    active: false,
    get connected() {
      return link?.connected ?? false;
    },
    get volatile() {
      return socket;
    },
    timeout: () => socket,
    on: (event, handler) => incoming.on(event, handler),
    off: (event, handler) => incoming.off(event, handler),
    emit: (event, payload, acknowledge) => link?.emit(event, payload, acknowledge),
    emitWithAck: (event, payload) =>
      new Promise((resolve, reject) => {
        if (socket.connected) link.emit(event, payload, resolve);
        else reject(new Error('operation has timed out'));
      }),
    connect() {
      socket.active = true;
      auth(({ token }) => {
        const opened = fake.connect(token);
        link = opened;
        for (const event of EVENTS) {
          opened.on(event, (payload) => link === opened && incoming.emit(event, payload));
        }
      });
    },
    disconnect() {
      socket.active = false;
      const closing = link;
      link = null;
      closing?.disconnect();
    },
  };
  return socket;
}
