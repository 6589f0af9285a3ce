import { z } from 'zod';
import { hasOneDecimalAtMost } from '../input/schemas';

const RANGE_MESSAGE = 'A handicap index runs from +10 to 54.';

/** A stored handicap index. A plus handicap is negative. */
export const handicapIndexSchema = z
  .number()
  .min(-10, RANGE_MESSAGE)
  .max(54, RANGE_MESSAGE)
  .refine(hasOneDecimalAtMost, 'A handicap index has one decimal, like 12.4.');

/** A typed handicap index: "12.4", "12,4" or "+2.1". A minus sign is ambiguous and is rejected. */
export const handicapIndexTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').replace(',', '.'))
  .refine((text) => !/^[-−–]/.test(text), { error: 'Type a plus handicap with a plus sign, like +2.1.', abort: true })
  .regex(/^\+?(\d+\.?\d*|\.\d+)$/, 'Enter a handicap index, like 12.4 or +2.1.')
  .transform((text) => (text.startsWith('+') ? 0 - Number(text) : Number(text)))
  .pipe(handicapIndexSchema);

export function formatHandicapIndex(handicapIndex: number): string {
  return handicapIndex < 0 ? `+${(-handicapIndex).toFixed(1)}` : handicapIndex.toFixed(1);
}

/** Formats a course or playing handicap. */
export function formatHandicap(handicap: number): string {
  return handicap < 0 ? `+${-handicap}` : String(handicap);
}
