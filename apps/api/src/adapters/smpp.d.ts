/** The part of the untyped `smpp` package that we use. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  export interface Pdu {
    command_status: number;
    response(): Pdu;
  }

  export interface Session extends EventEmitter {
    send(pdu: Pdu, onResponse?: (pdu: Pdu) => void): boolean;
    close(): void;
    destroy(): void;
  }

  const smpp: {
    connect(options: { host: string; port: number | undefined; tls: boolean }): Session;
    addTLV(name: string, options: { id: number; type: unknown }): void;
    PDU: new (command: string, fields: object) => Pdu;
    types: { tlv: { string: unknown } };
    errors: Record<'ESME_RINVPASWD' | 'ESME_RINVSYSID', number>;
    TON: Record<'INTERNATIONAL' | 'ALPHANUMERIC', number>;
    NPI: Record<'ISDN', number>;
    ENCODING: Record<'UCS2' | 'SMSC_DEFAULT', number>;
  };
  export default smpp;
}
