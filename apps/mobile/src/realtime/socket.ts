import { SECOND, type ClientEvents, type ServerEvents } from '@farm/shared';
import { io, type Socket } from 'socket.io-client';
import { currentToken, probeServer, resumed, selectConnection, serverUrl } from '@/api';
import { startListening, store } from '@/store';

const SLOWEST_RETRY = 15 * SECOND;

/** The app's one socket. It is open while someone is signed in. */
export const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelay: SECOND,
  reconnectionDelayMax: SLOWEST_RETRY,
  auth: (give) => give({ token: currentToken() }),
});

/** Holds the socket open until the returned function is called. */
export function openSocket(onTurnedAway: () => void): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Events sent before this moment were missed, on a first connection as on a later one.
  const onConnect = (): void => void store.dispatch(resumed());

  const onDown = (reason: string | Error): void => {
    if (reason === 'io client disconnect') return;
    if (socket.active) {
      if (selectConnection(store.getState()) === 'online') void probeServer();
      return;
    }
    // The server closed it, and Socket.IO does not try again after that.
    onTurnedAway();
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), SLOWEST_RETRY);
  };

  // A socket that lost its network looks open until it times out, and one that is waiting to retry
  // may wait long. So it is closed with the network, and opened as soon as the server is back.
  const stopListening = startListening({
    predicate: (_, state, before) => selectConnection(state) !== selectConnection(before),
    effect: (_, { getState }) => {
      const connection = selectConnection(getState());
      if (connection === 'unreachable' || (connection === 'online' && socket.connected)) return;
      socket.disconnect();
      if (connection === 'online') socket.connect();
    },
  });

  socket.on('connect', onConnect);
  socket.on('disconnect', onDown);
  socket.on('connect_error', onDown);
  socket.connect();

  return () => {
    stopListening();
    clearTimeout(retry);
    socket.off('connect', onConnect);
    socket.off('disconnect', onDown);
    socket.off('connect_error', onDown);
    socket.disconnect();
  };
}
