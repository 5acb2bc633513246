import { defineConfig } from 'vitest/config';

const project = (name: string, test: object): object => ({
  extends: true,
  test: { name, ...test },
});

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    globalSetup: 'test/empty-database.ts',
    // Each embedded database takes about 1 GB.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      project('server', { include: ['src/**/*.test.ts'] }),
      // The built command, against PostgreSQL and Redis servers that the tests start and stop.
      project('system', { include: ['test/system/*.test.ts'], testTimeout: 900_000 }),
      project('data', { include: ['test/*.check.ts'] }),
      project('sample', { include: ['test/write-sample.ts'] }),
    ],
  },
});
