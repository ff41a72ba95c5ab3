/** A time as people type it ("8", "8.30", "0830", "08:30") as "HH:mm", or null if it is none. */
export function parseTime(text: string): string | null {
  const [, hours, minutes = '00'] =
    /^(\d{1,2})(?:[:.,\s]?(\d\d))?$/.exec(text.trim()) ?? [];
  return hours && Number(hours) < 24 && Number(minutes) < 60
    ? `${hours.padStart(2, '0')}:${minutes}`
    : null;
}
