import { once } from 'node:events';
import { connect } from 'node:tls';
import { expect, it } from 'vitest';
import { clientOf } from '../client';
import { runServer } from '../command';
import { ok } from '../market';
import { freePort } from '../services';
import { scratchFolder, startPostgres } from './fixtures';

const MEGABYTE = 2 ** 20;
const FILE_PART = '--x\r\nContent-Disposition: form-data; name="licence"; filename="a.pdf"\r\n\r\n';
const FIELD_PART = '--x\r\nContent-Disposition: form-data; name="name"\r\n\r\n';
const FORM = 'multipart/form-data; boundary=x';

const chunk = (text) => `${text.length.toString(16)}\r\n${text}\r\n`;

/** Sends 400 MB whatever the answer, until the server hangs up or stops reading. Gives the answer. */
async function flood({ url, certificate }, { token }, path, type, start) {
  const socket = connect({ host: '127.0.0.1', port: Number(new URL(url).port), ca: certificate });
  let answer = '';
  socket.on('data', (bytes) => (answer += bytes)).on('error', () => {});
  const head = [`POST ${path} HTTP/1.1`, 'host: 127.0.0.1', 'transfer-encoding: chunked'];
  head.push(`authorization: Bearer ${token}`, `content-type: ${type}`, '', chunk(start));
  socket.write(head.join('\r\n'));
  const block = Buffer.from(chunk('a'.repeat(MEGABYTE)));
  for (let sent = 0; sent < 400; sent++) {
    socket.write(block);
    const drained = once(socket, 'drain', { signal: AbortSignal.timeout(2000) });
    if (!(await drained.catch(() => false))) break;
  }
  socket.destroy();
  return answer;
}

it('refuses a body that goes on past its limit, and keeps none of the rest', async () => {
  const METRICS_PORT = await freePort();
  const DATABASE_URL = (await startPostgres()).url;
  const server = await runServer({ DATA_DIR: await scratchFolder(), DATABASE_URL, METRICS_PORT });
  const metrics = clientOf({ ...server, url: `https://127.0.0.1:${METRICS_PORT}` });
  const megabytes = async () =>
    /^process_resident_memory_bytes (\d+)/m.exec(await ok(metrics.get('/metrics')))[1] / MEGABYTE;
  const [driver, verifier] = [await server.signIn('driver'), await server.signIn('verifier')];

  const before = await megabytes();
  for (const [name, ...call] of [
    ['JSON', driver, '/drivers/me/ping', 'application/json', '"'],
    ['a sheet', verifier, '/rates/import', 'text/csv', 'state'],
    ['a licence', driver, '/drivers/me', FORM, FILE_PART],
    ['a form field', driver, '/drivers/me', FORM, FIELD_PART],
    ['a form with no parts', driver, '/drivers/me', FORM, 'a'],
  ]) {
    expect(await flood(server, ...call), name).toContain('"code":"too_large"');
    // Bytes that were thrown away wait for the garbage collector.
    expect((await megabytes()) - before, name).toBeLessThan(200);
  }
  await ok(driver.get('/me'));
});
