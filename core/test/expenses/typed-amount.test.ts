import fc from 'fast-check';
import { conversionFormSchema, formatAmountInput, MAX_AMOUNT_MINOR, parseAmount } from '../../src/index';

test.each([
  ['1,234.50', 'GBP', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1\u202f234,5 €', 'EUR', 123450],
  ['1’234.50', 'CHF', 123450],
  ['1,23,456', 'INR', 12345600],
  ['1,234,567', 'USD', 123456700],
  ['12,50', 'EUR', 1250],
  [' £ 40 ', 'GBP', 4000],
  ['40 gbp', 'GBP', 4000],
  ['.5', 'USD', 50],
  ['19.99', 'USD', 1999],
  ['0.500', 'USD', 50],
  ['￥１２，０００', 'JPY', 12000],
  ['1,234.567', 'KWD', 1234567],
])('%j in %s is %d minor units', (text, currency, amountMinor) =>
  expect(parseAmount(text, currency)).toEqual({ type: 'valid', amountMinor }),
);

test.each([
  ['1,234', 'GBP', [123400, 123]],
  ['12.500', 'EUR', [1250000, 1250]],
  ['1.234', 'KWD', [1234000, 1234]],
])('%j in %s is ambiguous', (text, currency, candidatesMinor) =>
  expect(parseAmount(text, currency)).toEqual({ type: 'ambiguous', candidatesMinor }),
);

test.each([
  ['', 'GBP', 'Enter an amount.'],
  ['-5', 'GBP', 'such as'],
  ['1,2,3', 'GBP', 'such as'],
  ['12 50', 'GBP', 'such as'],
  ['1e3', 'GBP', 'such as'],
  ['$50', 'GBP', 'set to GBP'],
  ['1234.567', 'GBP', 'at most 2 decimals'],
  ['10.5', 'JPY', 'no decimals'],
  ['99999999999999999999', 'GBP', 'too large'],
])('%j in %s is refused', (text, currency, expectedMessage) =>
  expect(parseAmount(text, currency)).toEqual({ type: 'invalid', message: expect.stringContaining(expectedMessage) }),
);

test('a formatted amount parses back to itself', () => {
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }));
  fc.assert(
    fc.property(amounts, fc.constantFrom('JPY', 'GBP', 'KWD'), (amountMinor, currency) => {
      expect(parseAmount(formatAmountInput(amountMinor, currency), currency)).toEqual({ type: 'valid', amountMinor });
    }),
    { seed: 9, numRuns: 500 },
  );
});

test.each([
  ['1,350', 'could mark thousands'],
  ['0', 'Enter a rate'],
  ['abc', 'Enter a rate'],
])('the rate %j is refused', (text, expectedMessage) => {
  expect(() => conversionFormSchema.parse({ targetCurrency: 'KRW', rates: { USD: text } })).toThrow(expectedMessage);
});

test('empty rates remove the conversion', () => {
  expect(conversionFormSchema.parse({ targetCurrency: 'GBP', rates: { USD: ' ' } })).toBeNull();
});
