import { formatCount } from '@pov/contract';

const minuteMs = 60_000;
const hourMs = 60 * minuteMs;
const dayMs = 24 * hourMs;

/** "12 min", "3 hours", "2 days". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / minuteMs));
  const hourCount = Math.round(durationMs / hourMs);
  if (minuteCount < 60) return formatCount(minuteCount, 'min', 'min');
  if (hourCount < 24) return formatCount(hourCount, 'hour');
  return formatCount(Math.round(durationMs / dayMs), 'day');
}

/** "41:07" within the last hour, and as `formatDuration` before it. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= hourMs) return formatDuration(remainingMs);
  const seconds = Math.floor(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatTimeAgo(elapsedMs: number): string {
  return elapsedMs < minuteMs ? 'Just now' : `${formatDuration(elapsedMs)} ago`;
}
