import type { DriverRequest, Ping, RefusalBody } from './contracts';
import type { BookingStatus } from './status';

/** Events are a cue, sent after the commit. A booking's `version` says which news is newer. */
export interface ServerEvents {
  'booking:status': (event: { bookingId: string; status: BookingStatus; version: number }) => void;
  'booking:progress': (event: { bookingId: string; progressPct: number; version: number }) => void;
  'driver:location': (event: { bookingId: string; lat: number; lng: number; at: string }) => void;
  'request:new': (event: DriverRequest & { bookingId: string }) => void;
  'request:gone': (event: { bookingId: string }) => void;
}

export type Acknowledgement = { ok: true } | ({ ok: false } & RefusalBody);

export interface ClientEvents {
  join: (event: { bookingId: string }, acknowledge: (reply: Acknowledgement) => void) => void;
  ping: (event: Ping, acknowledge?: (reply: Acknowledgement) => void) => void;
}
