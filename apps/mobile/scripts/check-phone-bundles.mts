// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { APP_FOLDER, expo, scratchFolder } from './expo-command.mjs';

/** Cheap phones read all of it from slow storage at each start. */
const ANDROID_BYTECODE_LIMIT = 5_750_000;

/** The Hermes compiler has no build for Linux on Arm. */
const cannotCompile = process.platform === 'linux' && process.arch === 'arm64';

await test('phone bundles', async (t) => {
  const output = scratchFolder(t);
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const options = cannotCompile ? ['--no-bytecode'] : [];
  expo(APP_FOLDER, ['export', ...platforms, '--output-dir', output, ...options]);

  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  const [android = 0, ios = 0] = ['android', 'ios'].map(
    (platform) => statSync(join(output, fileMetadata[platform].bundle)).size,
  );
  t.diagnostic(`Android ${android} bytes, iOS ${ios} bytes`);
  assert.ok(android > 0 && ios > 0);

  const skip = cannotCompile && 'not run: no Hermes compiler for this machine';
  await t.test('Android bytecode is within its limit', { skip }, () => {
    assert.ok(android < ANDROID_BYTECODE_LIMIT, `${android} >= ${ANDROID_BYTECODE_LIMIT}`);
  });
});
