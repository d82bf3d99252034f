import { useEffect, useState } from 'react';
import { useConnection } from '../connection';

const tickIntervalMs = 30_000;
const timestampFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** "<1m", "15m", "3h", "7d". */
export function formatMinutes(minutes: number): string {
  if (minutes < 1) return '<1m';
  if (minutes < 60) return `${Math.floor(minutes)}m`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours}h` : `${Math.floor(hours / 24)}d`;
}

/** The time since `since`, kept current. */
export function Age({ since }: { since: string }) {
  const { getServerTime } = useConnection();
  const [nowMs, setNowMs] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerTime()), tickIntervalMs);
    return () => clearInterval(timer);
  }, [getServerTime]);
  return <time dateTime={since}>{formatMinutes((nowMs - Date.parse(since)) / 60_000)}</time>;
}

export function Timestamp({ value }: { value: string }) {
  return <time dateTime={value}>{timestampFormat.format(new Date(value))}</time>;
}
