import { createRange, normalizeSearchText } from '@golf/core';

const MAX_WORD_COUNT = 8;
const CORRECTABLE_WORD = /^[a-z]{3,20}$/;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** People add or omit these freely: "Pebble Beach golf course" means "Pebble Beach Golf Links". */
const GENERIC_WORDS = new Set(['the', 'at', 'of', 'and', 'golf', 'club', 'course', 'country', 'links', 'gc', 'cc']);
const SYNONYM_GROUPS = [
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];

/** Returns the normalized words that a course must match. */
export function listSearchWords(text: string): string[] {
  const words = [...new Set(normalizeSearchText(text).split(' '))].filter((word) => word !== '');
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return (specificWords.length > 0 ? specificWords : words).slice(0, MAX_WORD_COUNT);
}

/** Returns `word` and the other ways to write it. */
export function listSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
}

/** Returns every string that is one deletion, transposition, substitution or insertion away from `word`. */
export function listSingleEdits(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
  }
  return [...edits];
}

/** Returns each way to divide `word` into two words. */
export function listSplits(word: string): [head: string, tail: string][] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  return createRange(2, word.length - 2).map((index) => [word.slice(0, index), word.slice(index)]);
}
