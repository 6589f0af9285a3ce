import { formatISO } from 'date-fns/formatISO';

/** Formats a YYYY-MM-DD date or an ISO timestamp in the device's locale, with the year unless it is this year. */
export function formatDate(isoText: string): string {
  // A date without a time would be parsed as UTC and could fall on the previous local day.
  const date = new Date(isoText.includes('T') ? isoText : `${isoText}T12:00:00`);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { weekday: 'short', day: 'numeric', month: 'short', year });
}

/** Returns the device's local date as YYYY-MM-DD. */
export function getTodayDate(): string {
  return formatISO(new Date(), { representation: 'date' });
}
