import { getItem } from '../collections';
import { formatDecimal } from '../format-text';

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Selects one of several phrasings of the same fact. */
export type PhrasePicker = (...phrasings: string[]) => string;

function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  // FNV-1a mixes its high bits better than its low bits.
  return hash >>> 8;
}

/** The selection depends only on `seed` and the phrasings, so a sentence changes only when its facts do. */
export function createPhrasePicker(seed: string): PhrasePicker {
  return (...phrasings) => getItem(phrasings, hashText(seed + phrasings.join()) % phrasings.length);
}

/** Spells 0 to 10 ("no", "one", …) and leaves other values as figures. */
export function spellNumber(value: number): string {
  return NUMBER_WORDS[value] ?? formatDecimal(value);
}

/** Returns "one hole", "three holes" or "12 holes". */
export function spellCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${spellNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "1st", "12th" or "22nd". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** Spells 1 to 10 ("first", "second", …) and leaves other values as figures. */
export function spellOrdinal(value: number): string {
  return ORDINAL_WORDS[value - 1] ?? formatOrdinal(value);
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
