import { allowanceSchema, createDecimalTextSchema, getAllowances, stakeSchema, type Match } from '@golf/core';
import { z } from 'zod';

const allowanceTextSchema = createDecimalTextSchema('Enter a percentage, like 90.').pipe(allowanceSchema);
const stakeTextSchema = z
  .string()
  .refine((text) => !/[.,]\d{3}/.test(text), 'Use at most two decimals, and no separator for thousands.')
  .pipe(createDecimalTextSchema('Enter a number of points, like 2.'))
  .pipe(stakeSchema);

/** A match being edited, with the text typed into its number fields. */
export interface MatchDraft {
  match: Match;
  stakeText: string;
  /** Null until the user types, so that the default allowance follows the format and the line-up. */
  allowanceTexts: string[] | null;
}

interface FieldState {
  value: string;
  error: string | undefined;
}

export interface ParsedMatchDraft {
  /** Includes the typed values that are valid. */
  match: Match;
  stakeField: FieldState;
  /** One for each player of a scramble team; otherwise one. */
  allowanceFields: FieldState[];
  firstError: string | undefined;
}

function countAllowanceFields(match: Match): number {
  if (match.handicapMode === 'gross') return 0;
  if (match.format !== 'scramble') return 1;
  return Math.min(4, Math.max(2, ...match.sides.map((side) => side.length)));
}

export function parseMatchDraft({ match, stakeText, allowanceTexts }: MatchDraft): ParsedMatchDraft {
  const stake = stakeTextSchema.safeParse(stakeText);
  const stakeField = { value: stakeText, error: stake.error?.issues[0]?.message };

  const fieldCount = countAllowanceFields(match);
  const isTyped = allowanceTexts?.length === fieldCount;
  const texts = isTyped ? allowanceTexts : getAllowances(match, fieldCount).slice(0, fieldCount).map(String);
  const allowances = texts.map((value) => ({ value, ...allowanceTextSchema.safeParse(value.replace('%', '')) }));
  const allowanceFields = allowances.map(({ value, error }) => ({ value, error: error?.issues[0]?.message }));
  const percentages = allowances.flatMap(({ data }) => data ?? []);
  let { allowancePct } = match;
  if (isTyped && percentages.length === fieldCount)
    allowancePct = fieldCount > 1 ? percentages : (percentages[0] ?? null);

  return {
    match: { ...match, stake: stake.data ?? match.stake, allowancePct },
    stakeField,
    allowanceFields,
    firstError: [stakeField, ...allowanceFields].find((field) => field.error)?.error,
  };
}
