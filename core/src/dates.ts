export const DAY_MS = 24 * 60 * 60_000;

/** `date` and the result are YYYY-MM-DD. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
