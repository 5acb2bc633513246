import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Role } from '@farm/shared';
import { onTestFailed, onTestFinished, vi } from 'vitest';
import { clientOf } from './client';
import { newPhone, VERIFIER_PHONES } from './server';
import { freePort } from './services';

const CLI = join(import.meta.dirname, '../dist/cli.js');

export const eventually = <Result>(check: () => Result, timeout = 180_000) =>
  vi.waitFor(check, { timeout, interval: 50 });

/** The built command, with only these settings. It ends with the test at the latest. */
export function command(args: string[], env = {}) {
  const child = spawn(process.execPath, [CLI, ...args], { env });
  const run = {
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return run.exited;
    },
    printed: (pattern: RegExp) =>
      eventually(() => pattern.exec(run.output) ?? Promise.reject(new Error(run.output))),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  onTestFailed(() => {
    for (const line of run.output.match(/^.*error.*$/gim) ?? []) console.error(line);
  });
  onTestFinished(async () => void (await run.stop('SIGKILL')));
  return run;
}

/** A server process. People sign in with the printed code, and keep working after `start()`. */
export async function runServer(settings: { DATA_DIR: string }, args = ['serve']) {
  const env = { PORT: await freePort(), VERIFIER_PHONES: VERIFIER_PHONES.join(), ...settings };
  const folder = join(env.DATA_DIR, args[0] === 'demo' ? 'demo' : '');
  const server = {
    url: `https://127.0.0.1:${env.PORT}`,
    certificate: '',
    process: command(args, env),

    async ready() {
      await server.process.printed(/listening on|is ready/);
      server.certificate = await readFile(join(folder, 'certificate.pem'), 'utf8');
      return server;
    },

    start() {
      server.process = command(args, env);
      return server.ready();
    },

    withToken: (token?: string) => clientOf(server, token),

    async signIn(
      role: Role | null,
      { phone = role === 'verifier' ? VERIFIER_PHONES[0] : newPhone() } = {},
    ) {
      const anonymous = server.withToken();
      await anonymous.post('/auth/otp/request', { phone });
      const [, code] = await server.process.printed(
        new RegExp(`^sign-in code for ${phone}: (\\d{6})$`, 'm'),
      );
      const { token, user } = (await anonymous.post('/auth/otp/verify', { phone, code })).body;
      const person = { ...server.withToken(token), token, user };
      if (role === 'farmer' || role === 'driver') await person.patch('/me', { role });
      return person;
    },
  };
  return server.ready();
}
