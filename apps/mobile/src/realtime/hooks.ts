import type { ServerEvents } from '@farm/shared';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { socket } from './socket';

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (event: Parameters<ServerEvents[Name]>[0]) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    // Socket.IO's types cannot pair a generic name with its listener.
    const untyped: Socket = socket;
    const listener: typeof handler = (event) => onEvent(event);
    untyped.on<string>(name, listener);
    return () => void untyped.off<string>(name, listener);
  }, [name]);
}

/** Joins a booking's room, and joins it again after each reconnection. */
export function useBookingRoom(bookingId: string | null | undefined): void {
  useEffect(() => {
    if (!bookingId) return undefined;
    const join = (): void => void socket.emit('join', { bookingId }, () => undefined);
    if (socket.connected) join();
    socket.on('connect', join);
    return () => void socket.off('connect', join);
  }, [bookingId]);
}
