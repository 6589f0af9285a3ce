import { getMinorDigitCount, toMajorUnits } from '@golf/core';

/** Formats in the device's locale, with the currency's ISO 4217 digits. */
export function formatMoney(amountMinor: number, currency: string): string {
  const digitCount = getMinorDigitCount(currency);
  return toMajorUnits(amountMinor, currency).toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}
