// Installs the package outside the checkout, from npm pack's file and from the last commit's
// git URL, and uses it. Name one source, `pack` or `git`, to check only that.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { root } from './workspace.mjs';

const NAME = 'farm-machine-rental';
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

const SOURCES = {
  pack(folder) {
    npm(root, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  git: () => `git+${pathToFileURL(root).href.replace(/\/$/, '')}`,
};

async function withServer(folder, command, check) {
  const DATA_DIR = join(folder, 'data');
  const server = spawn(join(folder, 'node_modules/.bin', NAME), [command], {
    cwd: folder,
    env: { PATH: process.env.PATH, DATA_DIR, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 300_000,
  });
  const exited = once(server, 'exit');
  const output = on(server.stdout, 'data', { close: ['end'] });
  let seen = '';
  async function printed(pattern) {
    while (!pattern.test(seen)) {
      const { value, done } = await output.next();
      assert(!done, `${command} ended after printing:\n${seen}`);
      seen += value[0];
    }
    return pattern.exec(seen)[1];
  }

  try {
    const url = await printed(/(https:\/\/[\d.]+:\d+)\D/);
    const ca = readFileSync(join(DATA_DIR, command === 'demo' ? 'demo' : '', 'certificate.pem'));
    async function call(path, body, token) {
      const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
      const sent = request(url + path, { ca, headers, method: body ? 'POST' : 'GET' });
      const [reply] = await once(sent.end(JSON.stringify(body)), 'response');
      const answer = await text(reply);
      assert(reply.statusCode < 300, `${path}: ${reply.statusCode} ${answer}`);
      return answer;
    }
    await check(call, printed);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

async function checkWebApp(call) {
  const [, entry] = /src="([^"]+)"/.exec(await call('/app/quote'));
  const assets = new Set((await call(entry)).match(/\/app\/assets\/[^"]+/g));
  assert(
    [...assets].some((path) => path.includes('places')),
    'The app has no village list.',
  );
  for (const path of assets) await call(path);
}

async function checkBooking(call, printed) {
  const phone = await printed(/farmer +(\d{10})/);
  await call('/auth/otp/request', { phone });
  const code = await printed(/sign-in code for \d+: (\d{6})/);
  const { token } = JSON.parse(await call('/auth/otp/verify', { phone, code }));
  const pickup = { type: 'Point', coordinates: [73.86, 18.52] };
  const order = { machineType: 'jcb', pickup, hours: 2, village: 'Pune', expectedTotal: 2600 };
  assert.equal(JSON.parse(await call('/bookings', order, token)).region, 'maharashtra/pune');
}

for (const source of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const folder = mkdtempSync(join(tmpdir(), `${NAME}-`));
  try {
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', '--no-fund', SOURCES[source](folder));
    await withServer(folder, 'demo', (call, printed) =>
      checkWebApp(call).then(() => checkBooking(call, printed)),
    );
    await withServer(folder, 'serve', (call) => checkWebApp(call).then(() => call('/health')));
    console.log(`Installed from ${source}: demo and serve work.`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
