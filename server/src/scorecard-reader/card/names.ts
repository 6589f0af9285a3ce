import { LIMITS } from '@golf/core';

/** Keeps the words of `text`, with capitals as in "Blue/White". */
export function formatName(text: string): string {
  const words = text.match(/[a-z]+(?:['/-][a-z]+)*/gi) ?? [];
  return words
    .join(' ')
    .toLowerCase()
    .replace(/(?<![a-z'])[a-z]/g, (letter) => letter.toUpperCase())
    .slice(0, LIMITS.nameLength);
}
