import { acquireAdvisoryLock } from '../src/database/advisory-lock';
import { runRetriedTransaction } from '../src/database/transaction';
import { setUpTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const server = setUpTestServer();

test('two transactions that lock in opposite orders both commit', async () => {
  const lockedKeys = new Set();
  const lockBoth = (firstKey, secondKey) =>
    runRetriedTransaction(server.db, async (trx) => {
      await acquireAdvisoryLock(trx, firstKey);
      lockedKeys.add(firstKey);
      await waitUntil(() => lockedKeys.size === 2);
      await acquireAdvisoryLock(trx, secondKey);
      return firstKey;
    });
  expect(await Promise.all([lockBoth('round', 'guest'), lockBoth('guest', 'round')])).toEqual(['round', 'guest']);
});

test('an error other than a deadlock is not retried', async () => {
  let attemptCount = 0;
  const transaction = runRetriedTransaction(server.db, async (trx) => {
    attemptCount++;
    await trx.raw('select 1 / 0');
  });
  await expect(transaction).rejects.toThrow('division by zero');
  expect(attemptCount).toBe(1);
});
