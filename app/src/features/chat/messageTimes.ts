const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** In the phone's time zone. */
export function isSameDay(firstMs: number, secondMs: number): boolean {
  return new Date(firstMs).toDateString() === new Date(secondMs).toDateString();
}

export function formatClockTime(timestamp: string): string {
  return timeFormat.format(Date.parse(timestamp));
}

export function formatDay(timestamp: string, nowMs: number): string {
  const date = new Date(timestamp);
  const now = new Date(nowMs);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (isSameDay(date.getTime(), nowMs)) return 'Today';
  if (isSameDay(date.getTime(), yesterday.getTime())) return 'Yesterday';
  return (date.getFullYear() === now.getFullYear() ? dateFormat : fullDateFormat).format(date);
}

/** The clock time for today, and the day for anything earlier. */
export function formatLastActivity(timestamp: string, nowMs: number): string {
  return isSameDay(Date.parse(timestamp), nowMs)
    ? formatClockTime(timestamp)
    : formatDay(timestamp, nowMs);
}
