import { z } from 'zod';
import { hasDuplicates } from '../collections';
import { createDecimalTextSchema } from '../input/schemas';
import { currencySchema, getMinorDigitCount } from './currency';
import { EXPENSE_LIMITS } from './expense';
import type { Balances } from './settle-up';

const RATE_SCALE = 1e9;
const RATE_MESSAGE = 'Enter a rate between 0.000001 and 1000000.';

const exchangeRateSchema = z.number(RATE_MESSAGE).min(0.000001, RATE_MESSAGE).max(1_000_000, RATE_MESSAGE);

/** `rate` is the value of one major unit of its `currency`, in major units of `targetCurrency`. */
export const currencyConversionSchema = z
  .object({
    targetCurrency: currencySchema,
    rates: z
      .array(z.object({ currency: currencySchema, rate: exchangeRateSchema }))
      .min(1, 'Enter at least one rate.')
      .max(EXPENSE_LIMITS.currenciesPerEvent),
  })
  .refine(
    ({ targetCurrency, rates }) => !hasDuplicates([targetCurrency, ...rates.map(({ currency }) => currency)]),
    'Each currency can have only one rate, and none into itself.',
  );

export type CurrencyConversion = z.infer<typeof currencyConversionSchema>;

/**
 * Converts zero-sum `balances` exactly, then rounds by largest remainder: the results
 * still sum to zero, and each is less than one minor unit from its exact value.
 */
export function convertBalances(balances: Balances, currency: string, targetCurrency: string, rate: number): Balances {
  const numerator = BigInt(Math.round(rate * RATE_SCALE)) * BigInt(10 ** getMinorDigitCount(targetCurrency));
  const denominator = BigInt(RATE_SCALE * 10 ** getMinorDigitCount(currency));
  const quotients = Object.entries(balances).map(([person, amountMinor]) => {
    const product = BigInt(amountMinor) * numerator;
    const remainder = ((product % denominator) + denominator) % denominator;
    return { person, floor: (product - remainder) / denominator, remainder: Number(remainder) };
  });
  const roundUpCount = -Number(quotients.reduce((sum, { floor }) => sum + floor, BigInt(0)));
  quotients.sort((left, right) => right.remainder - left.remainder || (left.person < right.person ? -1 : 1));
  return Object.fromEntries(
    quotients.map(({ person, floor }, index) => [person, Number(floor) + (index < roundUpCount ? 1 : 0)]),
  );
}

const rateTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => !/^[1-9]\d{0,2},\d{3}$/.test(text),
    'That comma could mark thousands. Remove it, or add a 0 at the end.',
  )
  .pipe(z.union([z.literal(''), createDecimalTextSchema(RATE_MESSAGE).pipe(exchangeRateSchema)], RATE_MESSAGE));

/** `rates` holds the typed rates by currency. Leaving all of them empty removes the conversion. */
export const conversionFormSchema = z
  .object({
    targetCurrency: currencySchema,
    rates: z.record(z.string(), rateTextSchema),
  })
  .transform(({ targetCurrency, rates: typedRates }): CurrencyConversion | null => {
    const rates = Object.entries(typedRates).flatMap(([currency, rate]) => (rate === '' ? [] : { currency, rate }));
    return rates.length === 0 ? null : { targetCurrency, rates };
  });
