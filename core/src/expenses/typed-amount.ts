import { formatCount } from '../format-text';
import { getMinorDigitCount, toMajorUnits } from './currency';

export const MAX_AMOUNT_MINOR = 99_999_999_999;

type ParsedAmount =
  | { type: 'valid'; amountMinor: number }
  /** The text's one separator may mark thousands or decimals. */
  | { type: 'ambiguous'; candidatesMinor: [asThousands: number, asDecimals: number] }
  | { type: 'invalid'; message: string };

const CURRENCY_PATTERN_BY_SYMBOL: Record<string, RegExp> = {
  $: /D$|ARS|BRL|CLP|COP|DOP|MXN|UYU/,
  '£': /GBP|EGP|FKP|GIP|SHP/,
  '€': /EUR/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
  '₩': /KRW/,
  '฿': /THB/,
};

const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Each pattern captures the integer part and the fraction. Groups of two digits are India's lakhs. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

function createInvalidAmount(message: string): ParsedAmount {
  return { type: 'invalid', message };
}

function parseAmbiguousNumber(digits: string, digitCount: number): ParsedAmount {
  const asThousands = Number(digits) * 10 ** digitCount;
  if (digitCount === 0) return { type: 'valid', amountMinor: asThousands };
  return { type: 'ambiguous', candidatesMinor: [asThousands, Math.round(asThousands / 1000)] };
}

/** Parses an amount of `currency` as people type it: "1,234.50", "12,50", "1 234", "£40". Zero is valid. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const normalizedText = text.normalize('NFKC').toUpperCase();
  const symbol = /\p{Sc}/u.exec(normalizedText)?.[0] ?? '';
  if (symbol !== '' && !CURRENCY_PATTERN_BY_SYMBOL[symbol]?.test(currency))
    return createInvalidAmount(`The currency is set to ${currency}. Change it, or remove the ${symbol}.`);

  const numberText = normalizedText.replace(symbol, '').replace(currency, '').trim();
  if (!/\d/.test(numberText)) return createInvalidAmount('Enter an amount.');
  const digitCount = getMinorDigitCount(currency);
  if (AMBIGUOUS_NUMBER.test(numberText)) return parseAmbiguousNumber(numberText.replace(/\D/, ''), digitCount);

  const parts = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find((match) => match !== null);
  if (!parts) return createInvalidAmount('Enter an amount such as 40, 12.50 or 1,234.50.');
  const [, integerPart = '', fraction = ''] = parts;
  if (/[1-9]/.test(fraction.slice(digitCount))) {
    const decimals = digitCount === 0 ? 'no decimals' : `at most ${formatCount(digitCount, 'decimal')}`;
    return createInvalidAmount(`${currency} has ${decimals}.`);
  }
  const amountMinor = Number(integerPart.replace(/\D/g, '') + fraction.slice(0, digitCount).padEnd(digitCount, '0'));
  return amountMinor > MAX_AMOUNT_MINOR
    ? createInvalidAmount('That amount is too large.')
    : { type: 'valid', amountMinor };
}

/** Formats an amount for a text field, such that `parseAmount` reads it back without ambiguity. */
export function formatAmountInput(amountMinor: number, currency: string): string {
  const text = toMajorUnits(amountMinor, currency).toFixed(getMinorDigitCount(currency));
  // A fourth decimal rules out a thousands separator.
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}
