import fc from 'fast-check';
import {
  convertBalances,
  createLedgers,
  createRange,
  listExpenseShares,
  MAX_AMOUNT_MINOR,
  settleLedgers,
  sumNumbers,
} from '../../src/index';

const DOLLARS_TO_POUNDS = { targetCurrency: 'GBP', rates: [{ currency: 'USD', rate: 0.8 }] };

function createExpense(payerId, amountMinor, memberIds, overrides = {}) {
  const split = { type: 'equal', memberIds: [...memberIds] };
  return { kind: 'expense', payerId, amountMinor, currency: 'GBP', split, ...overrides };
}

function settleExpenses(expenses, conversion = null) {
  return settleLedgers(createLedgers({ members: [] }, expenses), conversion);
}

test('equal shares sum to the amount and differ by at most one minor unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), fc.integer({ min: 1, max: 30 }), (amount, count) => {
      const shares = listExpenseShares(createExpense('A', amount, createRange(1, count)));
      const amounts = shares.map((share) => share.amountMinor);
      expect(sumNumbers(amounts)).toBe(amount);
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(1);
    }),
    { seed: 9 },
  );
});

test('a repayment reduces the debt', () => {
  const expenses = [createExpense('A', 9000, 'ABC'), createExpense('B', 3000, 'A', { kind: 'repayment' })];
  expect(settleExpenses(expenses)[0].payments).toEqual([{ from: 'C', to: 'A', amountMinor: 3000 }]);
});

test('a repayment is not counted as spending', () => {
  const expenses = [createExpense('A', 9000, 'ABC'), createExpense('B', 3000, 'A', { kind: 'repayment' })];
  expect(createLedgers({ members: [] }, expenses)[0].totalMinor).toBe(9000);
});

describe('two currencies', () => {
  const expenses = [createExpense('A', 10000, 'AB'), createExpense('B', 10000, 'AB', { currency: 'USD' })];

  test('settle separately without a rate', () => {
    expect(settleExpenses(expenses)).toMatchObject([
      { currency: 'GBP', payments: [{ from: 'B', to: 'A', amountMinor: 5000 }] },
      { currency: 'USD', payments: [{ from: 'A', to: 'B', amountMinor: 5000 }] },
    ]);
  });

  test('settle together at a rate', () => {
    expect(settleExpenses(expenses, DOLLARS_TO_POUNDS)).toMatchObject([
      { currency: 'GBP', convertedCurrencies: ['USD'], payments: [{ from: 'B', to: 'A', amountMinor: 1000 }] },
    ]);
  });
});

test('conversion respects each currency’s minor digits', () => {
  expect(convertBalances({ A: 1000, B: -1000 }, 'JPY', 'KWD', 0.002)).toEqual({ A: 2000, B: -2000 });
});

test('converted balances sum to zero, each within a minor unit of its exact value', () => {
  const amountsArbitrary = fc.array(fc.integer({ min: -1_000_000, max: 1_000_000 }));
  fc.assert(
    fc.property(amountsArbitrary, fc.integer({ min: 1, max: 50_000 }), (amounts, scaledRate) => {
      const rate = scaledRate / 10_000;
      const balances = Object.fromEntries([...amounts, 0 - sumNumbers(amounts)].entries());
      const converted = convertBalances(balances, 'USD', 'GBP', rate);
      expect(sumNumbers(Object.values(converted))).toBe(0);
      for (const person of Object.keys(balances))
        expect(Math.abs(converted[person] - balances[person] * rate)).toBeLessThan(1);
    }),
    { seed: 9 },
  );
});

test('a currency whose converted amounts would be unsafe integers settles separately', () => {
  const expenses = [createExpense('A', MAX_AMOUNT_MINOR, 'B', { currency: 'JPY' })];
  const conversion = { targetCurrency: 'KWD', rates: [{ currency: 'JPY', rate: 1_000_000 }] };
  expect(settleExpenses(expenses, conversion)).toMatchObject([{ currency: 'JPY' }]);
});

test.each([
  [16, true],
  [17, false],
])('with %d open balances isFewest is %s', (personCount, isFewest) => {
  expect(settleExpenses([createExpense(1, 10000, createRange(1, personCount))])).toMatchObject([{ isFewest }]);
});
