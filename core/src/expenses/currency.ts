import { z } from 'zod';
import { requireDefined } from '../collections';

/** ISO 4217 codes of circulating currencies, by the number of digits in their minor unit. */
const CURRENCIES_BY_DIGIT_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC
      CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR
      JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
      NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN
      SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DIGIT_COUNT_BY_CURRENCY = new Map(
  Object.entries(CURRENCIES_BY_DIGIT_COUNT).flatMap(([digitCount, currencies]) =>
    currencies.split(/\s+/).map((currency) => [currency, Number(digitCount)] as const),
  ),
);

export const currencySchema = z
  .string()
  .overwrite((currency) => currency.trim().toUpperCase())
  .refine((currency) => DIGIT_COUNT_BY_CURRENCY.has(currency), 'Enter a currency’s three-letter code, such as CAD.');

export function getMinorDigitCount(currency: string): number {
  return requireDefined(DIGIT_COUNT_BY_CURRENCY.get(currency), `the minor unit of currency ${currency}`);
}

export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorDigitCount(currency);
}
