export { LocationNote } from './location-note';
export { goOffline, goOnline } from './online';
export { useDuty } from './use-duty';
