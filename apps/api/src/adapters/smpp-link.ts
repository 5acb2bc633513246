import { SECOND } from '@farm/shared';
import smpp, { type Pdu, type Session } from 'smpp';

/** A bind and a send together must fit in the 15 s that the app waits. */
const REPLY_WAIT = 6 * SECOND;

export class GatewayRefusal extends Error {
  constructor(
    command: string,
    readonly status: number,
  ) {
    super(`The gateway refused ${command} with status 0x${status.toString(16)}`);
  }
}

/** One connection to the gateway. Any fault ends it, and its owner opens another. */
export class SmppLink {
  private readonly session: Session;
  private readonly waiting = new Set<(error: Error) => void>();
  isOpen = true;

  constructor(url: URL) {
    this.session = smpp
      .connect({
        host: url.hostname.replace(/^\[|\]$/g, ''),
        port: Number(url.port) || undefined,
        tls: url.protocol === 'ssmpp:',
      })
      .on('error', (error: Error) => this.fail(error))
      .on('close', () => this.fail(new Error('The gateway closed the connection')))
      .on('enquire_link', (pdu: Pdu) => this.session.send(pdu.response()))
      .on('unbind', (pdu: Pdu) => {
        this.isOpen = false;
        this.session.send(pdu.response());
        this.session.close();
      });
  }

  async request(command: string, fields: object = {}): Promise<void> {
    const { command_status: status } = await new Promise<Pdu>((resolve, reject) => {
      const timer = setTimeout(
        () => this.fail(new Error('The gateway did not answer')),
        REPLY_WAIT,
      );
      const settle = (outcome: Pdu | Error): void => {
        clearTimeout(timer);
        this.waiting.delete(settle);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      this.waiting.add(settle);
      if (!this.session.send(new smpp.PDU(command, fields), settle)) {
        this.fail(new Error('The connection to the gateway is closed'));
      }
    });
    if (status !== 0) throw new GatewayRefusal(command, status);
  }

  fail(error: Error): void {
    this.isOpen = false;
    this.session.destroy();
    for (const settle of this.waiting) settle(error);
  }
}
