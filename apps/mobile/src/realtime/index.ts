export { useBookingRoom, useServerEvent } from './hooks';
export { openSocket, socket } from './socket';
