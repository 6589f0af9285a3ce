/** Parses HH:MM as a local time, on a fixed date on which no time zone changes its clocks. */
export function parseTime(time: string): Date {
  return new Date(`2024-01-10T${time}:00`);
}

/** Formats HH:MM in the device's locale. */
export function formatTime(time: string): string {
  return parseTime(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
