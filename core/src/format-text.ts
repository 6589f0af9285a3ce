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

/** Joins names as "A", "A & B" or "A, B & C". */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 2) return names.join(' & ');
  return `${names.slice(0, -1).join(', ')} & ${names[names.length - 1]}`;
}

/** Returns "A wins" or "A & B win". */
export function formatWinners(names: readonly string[]): string {
  return `${joinNames(names)} ${names.length === 1 ? 'wins' : 'win'}`;
}
