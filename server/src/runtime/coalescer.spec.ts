import { expect, test } from 'vitest';
import { createCoalescer } from './coalescer';

const echoItems = (items) => items.map((item, index) => ({ index, item }));

test('calls that find two batches running share the next, and each gets the result with its index', async () => {
  const batches = [];
  const submitItem = createCoalescer(
    async (items) => {
      batches.push(items.join(''));
      return echoItems(items)
        .filter(({ item }) => item !== 'd')
        .reverse();
    },
    () => false,
  );
  const results = await Promise.all([...'abcde'].map(submitItem));
  expect([batches, results.map((result) => result?.item)]).toEqual([
    ['a', 'b', 'cde'],
    ['a', 'b', 'c', undefined, 'e'],
  ]);
});

test.each([
  [true, 1],
  [false, 3],
])('when isItemError returns %s, a failing batch of 3 rejects %i calls', async (isItemError, expectedCount) => {
  const submitItem = createCoalescer(
    async (items) => (items.includes('d') ? Promise.reject(new Error('failed')) : echoItems(items)),
    () => isItemError,
  );
  const results = await Promise.allSettled([...'abcde'].map(submitItem));
  expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(expectedCount);
});

test('batches that never finish do not block later calls', async () => {
  const submitItem = createCoalescer(
    async (items) => (items.includes('blocked') ? new Promise(() => {}) : echoItems(items)),
    () => false,
  );
  expect(await Promise.race(['blocked', 'blocked', 'free'].map(submitItem))).toMatchObject({ item: 'free' });
});
