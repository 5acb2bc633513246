import { once } from 'node:events';
import { LANGUAGES } from '@farm/shared';
import smpp from 'smpp';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { newPhone, startTestServer } from '../../test/server';
import { translate } from '../http/translate';
import { Log } from '../log';
import { SmppSms } from './smpp-sms';

const gateway = { sent: [], binds: 0, enquiries: 0, status: 0, isSilent: false };
beforeEach(
  () =>
    void Object.assign(gateway, { sent: [], binds: 0, enquiries: 0, status: 0, isSilent: false }),
);

const smsc = smpp.createServer((session) => {
  session.on('error', () => {});
  session.on('pdu', (pdu) => {
    let status = 0;
    if (pdu.command === 'enquire_link') gateway.enquiries++;
    if (pdu.command === 'bind_transmitter') {
      gateway.binds++;
      if (pdu.system_id !== 'farm' || pdu.password !== 'p@ss') status = smpp.ESME_RINVPASWD;
    }
    if (pdu.command === 'submit_sm') {
      if (gateway.isSilent) return;
      gateway.sent.push(pdu);
      status = gateway.status;
    }
    session.send(pdu.response({ command_status: status }));
  });
});
await once(smsc.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void smsc.close());

const SMS_URL = `smpp://farm:p%40ss@127.0.0.1:${smsc.address().port}?sender=FARMRT&entity=1101&template=2201&template_ta=2202`;
const textOf = (pdu) => pdu.message_payload?.message ?? pdu.short_message.message;

async function open(url = SMS_URL, keepAliveMs?) {
  const sms = await SmppSms.open(url, new Log('silent'), keepAliveMs);
  onTestFinished(() => sms.close());
  return sms;
}

it('carries each language intact, with its DLT tags', async () => {
  const sms = await open();
  for (const language of LANGUAGES) {
    await sms.sendCode('9876543210', '012345', language);
    const pdu = gateway.sent.at(-1);
    expect(textOf(pdu)).toBe(translate(language, 'sms.code', { code: '012345' }));
    expect(pdu).toMatchObject({
      source_addr: 'FARMRT',
      destination_addr: '919876543210',
      dlt_entity_id: '1101',
      dlt_template_id: language === 'ta' ? '2202' : '2201',
    });
  }
  expect(gateway.binds).toBe(1);
});

it('keeps the link alive, and binds again by itself when it drops', async () => {
  const sms = await open(SMS_URL, 20);
  await vi.waitFor(() => expect(gateway.enquiries).toBeGreaterThan(1), 10_000);
  for (const session of smsc.sessions) session.destroy();
  await vi.waitFor(() => expect(gateway.binds).toBe(2), 10_000);
  await sms.sendCode('9876543210', '012345', 'en');
  expect(gateway.sent).toHaveLength(1);
});

it('gives up on a gateway that does not answer', async () => {
  const sms = await open();
  gateway.isSilent = true;
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const failed = expect(sms.sendCode('9876543210', '012345', 'en')).rejects.toThrow(
    'did not answer',
  );
  await vi.advanceTimersByTimeAsync(15_000);
  vi.useRealTimers();
  await failed;
});

it('stops the start on a wrong password', async () => {
  await expect(open(SMS_URL.replace('p%40ss', 'wrong'))).rejects.toThrow('SMS_URL');
});

it('tells the user of a failed send, which costs them none of their five', async () => {
  const server = await startTestServer({ env: { SMS_URL, LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const phone = newPhone();
  const ask = () =>
    server.anonymous.post('/auth/otp/request', { phone }, { 'accept-language': 'hi' });

  gateway.status = smpp.ESME_RTHROTTLED;
  for (let tries = 0; tries < 6; tries++) {
    expect(await ask()).toMatchObject({ status: 503, body: { code: 'sms_failed' } });
  }
  gateway.status = 0;
  expect((await ask()).status).toBe(204);
  const [code] = /\d{6}/.exec(textOf(gateway.sent.at(-1)));
  expect(textOf(gateway.sent.at(-1))).toBe(translate('hi', 'sms.code', { code }));
  expect((await server.anonymous.post('/auth/otp/verify', { phone, code })).status).toBe(200);
});
