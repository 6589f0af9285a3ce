const MINUS_SIGN = '−';

/** Formats with at most two decimals: 1.5, 0.33, 2. */
export function formatDecimal(value: number): string {
  return String(Math.round(value * 100) / 100);
}

/** Formats with an explicit sign: +2, −1.5, 0. */
export function formatSigned(value: number): string {
  const magnitude = formatDecimal(Math.abs(value));
  if (magnitude === '0') return '0';
  return value > 0 ? `+${magnitude}` : `${MINUS_SIGN}${magnitude}`;
}

export function formatToPar(toPar: number): string {
  return toPar === 0 ? 'E' : formatSigned(toPar);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

function joinList(items: readonly string[], conjunction: string): string {
  if (items.length <= 1) return items.join();
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`;
}

/** Joins as "A", "A & B" or "A, B & C". */
export function joinNames(names: readonly string[]): string {
  return joinList(names, '&');
}

/** Joins as "a", "a and b" or "a, b and c". */
export function joinWords(words: readonly string[]): string {
  return joinList(words, 'and');
}

/** Returns "A wins" or "A & B win". */
export function formatWinners(names: readonly string[]): string {
  return `${joinNames(names)} ${names.length === 1 ? 'wins' : 'win'}`;
}
