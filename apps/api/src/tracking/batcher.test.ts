import { expect, test } from 'vitest';
import { Batcher } from './batcher';

test('items that arrive during a batch share the next one', async () => {
  const later = [];
  const batcher = new Batcher(0, async (items) => {
    if (items[0] === 1) later.push(batcher.add(2), batcher.add(3));
    return items;
  });
  expect(await batcher.add(1)).toEqual([1]);
  expect(await Promise.all(later)).toEqual([
    [2, 3],
    [2, 3],
  ]);
});

test('a failed batch fails only its own items', async () => {
  const batcher = new Batcher(0, async ([item]) => item());
  await expect(batcher.add(() => Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(await batcher.add(() => 'up')).toBe('up');
});

test('a backlog is bounded, and the rest are refused', async () => {
  const batcher = new Batcher(0, async (items) => items.length);
  const results = await Promise.allSettled(Array.from({ length: 20_001 }, () => batcher.add(0)));
  expect(results.slice(-2)).toMatchObject([{ value: 20_000 }, { reason: { code: 'unavailable' } }]);
});
