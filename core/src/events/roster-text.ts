import { z } from 'zod';
import { handicapIndexTextSchema } from '../handicaps/handicap-index';
import { nameSchema } from '../input/schemas';
import { EVENT_LIMITS } from './limits';
import { MEMBER_LIMIT_MESSAGE } from './requests';

const MAX_LINE_LENGTH = 200;
/** A bullet or a number in front of a pasted line. */
const LIST_MARKER = /^([-*•]|\d+[.)])\s+/;
/** A name, a separator, then a number. A dash that touches the number stays with it, as a possible sign. */
const ROSTER_LINE = /^(.*?)(?:[\s,;:(]+|\s*[-–—]\s+)([-−–+]?\d+(?:[.,]\d*)?)\)?[,;]?$/;

const entrySchema = z.object({ name: nameSchema, handicapIndex: handicapIndexTextSchema });

/** Typed or pasted lines of a name and a handicap index: "Sam Reed 12.4", "Kit, +2", "1. Jo (8,5)". */
export const rosterTextSchema = z.string().transform((text, context) => {
  const lines = text.split(/[\r\n]+/).flatMap((line) => line.replace(/\s+/g, ' ').trim() || []);
  if (lines.length === 0) context.addIssue('Enter a name and a handicap index, like Sam Reed 12.4.');
  if (lines.length > EVENT_LIMITS.members) {
    context.addIssue(MEMBER_LIMIT_MESSAGE);
    return z.NEVER;
  }
  return lines.flatMap((line) => {
    const quotedLine = `“${line.slice(0, 40)}”`;
    const parts = line.length <= MAX_LINE_LENGTH ? ROSTER_LINE.exec(line.replace(LIST_MARKER, '')) : null;
    if (!parts || /(^|[\s,;(])\+?\d/.test(parts[1] ?? '')) {
      context.addIssue(`${quotedLine}: put one name and then one handicap index on each line.`);
      return [];
    }
    const { data: entry, error } = entrySchema.safeParse({ name: parts[1], handicapIndex: parts[2] });
    if (error) context.addIssue(`${quotedLine}: ${error.issues[0]?.message}`);
    return entry ?? [];
  });
});
