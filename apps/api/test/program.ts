import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const OUTPUT_KEPT = 8000;

export interface Program {
  pid: number | undefined;
  /** The pattern's first group, once it is printed. */
  printed(pattern: RegExp): Promise<string>;
  /** Rejects unless the process ends well. */
  finished(): Promise<void>;
  /** Sends `killSignal`, and waits for the end. */
  stop(): Promise<unknown>;
}

export function startProgram(file: string, args: string[], options: SpawnOptions): Program {
  const child = spawn(file, args, { ...options, stdio: 'pipe' });
  const exited = once(child, 'close').then(([code]) => code, String);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output = output.slice(-OUTPUT_KEPT) + text;
      child.emit('output');
    });
  }
  const failure = async (): Promise<Error> => {
    const status = await exited;
    return new Error(`${file} ${args.join(' ')} ended (${status}):\n${output}`);
  };

  return {
    pid: child.pid,
    async printed(pattern) {
      for (;;) {
        const match = pattern.exec(output);
        if (match) return match[1] ?? '';
        const next = await Promise.race([once(child, 'output'), failure()]);
        if (next instanceof Error) throw next;
      }
    },
    async finished() {
      if ((await exited) !== 0) throw await failure();
    },
    stop() {
      child.kill(options.killSignal);
      return exited;
    },
  };
}
