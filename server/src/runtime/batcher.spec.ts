import { expect, test } from 'vitest';
import { createBatcher } from './batcher';

test('runs the first item at once, and batches those that arrive meanwhile in order', async () => {
  const submitItem = createBatcher(0, async (items) => items);
  expect(await Promise.all([1, 2, 3].map(submitItem))).toEqual([[1], [2, 3], [2, 3]]);
});

test('a failed batch rejects only its own items', async () => {
  const submitItem = createBatcher(0, (items) =>
    items.includes(1) ? Promise.reject(new Error('failed')) : Promise.resolve(items),
  );
  expect(await Promise.allSettled([1, 2].map(submitItem))).toMatchObject([{ status: 'rejected' }, { value: [2] }]);
});
