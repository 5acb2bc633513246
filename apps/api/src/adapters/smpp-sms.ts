import { unescape } from 'node:querystring';
import { SECOND, type Language } from '@farm/shared';
import smpp from 'smpp';
import { translate } from '../http/translate';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { GatewayRefusal, SmppLink } from './smpp-link';
import { Sms } from './sms';

// India's operators drop a message that does not name its registered sender and template.
smpp.addTLV('dlt_entity_id', { id: 0x1400, type: smpp.types.tlv.string });
smpp.addTLV('dlt_template_id', { id: 0x1401, type: smpp.types.tlv.string });

const KEEP_ALIVE = 30 * SECOND;
const UNICODE_SMS_CHARACTERS = 70;
const WRONG_LOGIN = [smpp.errors.ESME_RINVPASWD, smpp.errors.ESME_RINVSYSID];

export class SmppSms extends Sms {
  private current: { link: SmppLink; bound: Promise<SmppLink> } | undefined;
  private timer: NodeJS.Timeout | undefined;

  private constructor(private readonly url: URL) {
    super();
  }

  /** A wrong login stops the start. A gateway that is down does not, as bookings need no SMS. */
  static async open(url: string, log: Log, keepAliveMs = KEEP_ALIVE): Promise<Sms> {
    const sms = new SmppSms(new URL(url));
    const report = (error: unknown): void => log.error('the SMS gateway is out of reach', error);
    await sms.link().catch((error: unknown) => {
      if (error instanceof GatewayRefusal && WRONG_LOGIN.includes(error.status)) {
        throw new OperatorError('SMS_URL has a user or password that the gateway refuses.');
      }
      report(error);
    });
    const keepAlive = async (): Promise<void> => (await sms.link()).request('enquire_link');
    sms.timer = setInterval(() => void keepAlive().catch(report), keepAliveMs).unref();
    return sms;
  }

  async sendCode(phone: string, code: string, language: Language): Promise<void> {
    const text = translate(language, 'sms.code', { code });
    const isUnicode = /[^ -~]/.test(text);
    const isLong = isUnicode && text.length > UNICODE_SMS_CHARACTERS;
    const options = this.url.searchParams;
    const entity = options.get('entity');
    const template = options.get(`template_${language}`) ?? options.get('template');
    await (
      await this.link()
    ).request('submit_sm', {
      source_addr_ton: smpp.TON.ALPHANUMERIC,
      source_addr: options.get('sender') ?? '',
      dest_addr_ton: smpp.TON.INTERNATIONAL,
      dest_addr_npi: smpp.NPI.ISDN,
      destination_addr: `91${phone}`,
      data_coding: isUnicode ? smpp.ENCODING.UCS2 : smpp.ENCODING.SMSC_DEFAULT,
      [isLong ? 'message_payload' : 'short_message']: text,
      ...(entity && { dlt_entity_id: entity }),
      ...(template && { dlt_template_id: template }),
    });
  }

  override async close(): Promise<void> {
    clearInterval(this.timer);
    const link = this.current?.link;
    if (link?.isOpen) await link.request('unbind').catch(() => {});
    link?.fail(new Error('The server is stopping'));
  }

  /** The bound connection, opened again if it has ended. */
  private link(): Promise<SmppLink> {
    if (!this.current?.link.isOpen) {
      const link = new SmppLink(this.url);
      this.current = { link, bound: this.bind(link) };
    }
    return this.current.bound;
  }

  private async bind(link: SmppLink): Promise<SmppLink> {
    const login = {
      system_id: unescape(this.url.username),
      password: unescape(this.url.password),
      system_type: this.url.searchParams.get('system_type') ?? '',
    };
    await link.request('bind_transmitter', login).catch((error: Error) => {
      link.fail(error);
      throw error;
    });
    return link;
  }
}
