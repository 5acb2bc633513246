import { expect, it, vi } from 'vitest';
import { sharedRead } from './shared-read';

it('answers callers who ask together with one read', async () => {
  const read = vi.fn(async () => 7);
  const ask = sharedRead(read);
  expect(await Promise.all([ask(), ask(), ask()])).toEqual([7, 7, 7]);
  expect(read).toHaveBeenCalledOnce();
});

it('never answers with a read that was already under way', async () => {
  const reads = [];
  const ask = sharedRead(() => new Promise((resolve) => reads.push(resolve)));
  const early = ask();
  await vi.waitUntil(() => reads.length === 1);
  const late = ask();
  reads[0]('old');
  await vi.waitUntil(() => reads.length === 2);
  reads[1]('new');
  expect([await early, await late]).toEqual(['old', 'new']);
});

it('reads again after a failure', async () => {
  const ask = sharedRead(vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(7));
  await expect(ask()).rejects.toThrow('down');
  expect(await ask()).toBe(7);
});
