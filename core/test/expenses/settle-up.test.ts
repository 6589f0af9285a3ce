import fc from 'fast-check';
import { settleUp, sumNumbers } from '../../src/index';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };

function createBalancesArbitrary(maxLength, maxAmount) {
  return fc
    .array(fc.integer({ min: -maxAmount, max: maxAmount }), { maxLength: maxLength - 1, size: 'max' })
    .map((amounts) => [...amounts, 0 - sumNumbers(amounts)])
    .map((amounts) => Object.fromEntries(amounts.map((amount, index) => [`person${index}`, amount])));
}

/** Tries every way of moving the first open balance onto a balance of the opposite sign. */
function countFewestPayments(amounts) {
  const [first, ...others] = amounts.filter((amount) => amount !== 0);
  if (first === undefined) return 0;
  const counts = others.map((amount, index) =>
    amount * first < 0 ? countFewestPayments(others.with(index, amount + first)) : Infinity,
  );
  return 1 + Math.min(...counts);
}

test('three payments settle balances that largest-first settles in four', () => {
  expect(settleUp({ A: 40, B: 30, C: -30, D: -20, E: -20 })).toEqual([
    { from: 'C', to: 'B', amountMinor: 30 },
    { from: 'D', to: 'A', amountMinor: 20 },
    { from: 'E', to: 'A', amountMinor: 20 },
  ]);
});

test('the payment count equals that of a brute-force search', () => {
  fc.assert(
    fc.property(createBalancesArbitrary(9, 6), (balances) => {
      expect(settleUp(balances)).toHaveLength(countFewestPayments(Object.values(balances)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('payments go from debtors to creditors and clear every balance', () => {
  fc.assert(
    fc.property(createBalancesArbitrary(40, 100_000), (balances) => {
      const remaining = { ...balances };
      for (const { from, to, amountMinor } of settleUp(balances)) {
        expect([balances[from] < 0, balances[to] > 0, amountMinor > 0]).toEqual([true, true, true]);
        remaining[from] += amountMinor;
        remaining[to] -= amountMinor;
      }
      expect(Object.values(remaining).filter((amount) => amount !== 0)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('16 open balances are settled exactly, whatever the number of zero balances', () => {
  const amounts = [1, 1000].flatMap((scale) => [40, 30, -30, -20, -20, 500, -250, -250].map((value) => value * scale));
  expect(settleUp(Object.fromEntries([...amounts, 0, 0, 0].entries()))).toHaveLength(10);
});

test.each([
  [{ A: 10, B: -9 }, 'sum to 0'],
  [{ A: 0.5, B: -0.5 }, 'integer'],
  [{ A: NaN }, 'integer'],
  [{ A: 1e300, B: -1e300 }, 'MAX_SAFE_INTEGER'],
])('%j is refused', (balances, expectedMessage) => expect(() => settleUp(balances)).toThrow(expectedMessage));
