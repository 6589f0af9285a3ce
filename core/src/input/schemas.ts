import { z } from 'zod';
import { LIMITS } from '../limits';

/** Control characters and unpaired surrogates; PostgreSQL rejects NUL and the surrogates. */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/u;

/** Lower case only, because ids are compared as strings and PostgreSQL returns lower case. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID.');

export const dateSchema = z.iso
  .date('Enter a real date.')
  .refine((date) => date >= '1900-01-01' && date <= '2199-12-31', 'Enter a date between 1900 and 2199.');

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(8_640_000_000_000_000);

/** One line of user text, possibly empty, with whitespace trimmed and collapsed. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTERS.test(text), 'Remove the hidden control characters.');
}

export function createTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

export const nameSchema = createTextSchema(LIMITS.nameLength, 'Enter a name.');

export function hasOneDecimalAtMost(value: number): boolean {
  return Math.abs(value * 10 - Math.round(value * 10)) < 1e-9;
}

/** Parses a typed non-negative number with a decimal point or a decimal comma. */
export function createDecimalTextSchema(invalidMessage: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d+[.,]?\d*|[.,]\d+)$/, invalidMessage)
    .transform((text) => Number(text.replace(',', '.')));
}

export const idParamSchema = z.object({ id: idSchema });
