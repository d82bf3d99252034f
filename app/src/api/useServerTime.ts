import { useEffect, useState } from 'react';
import { useServerConnection } from './ApiContext';

/** The server's time in milliseconds. The calling component re-renders every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const { getServerTime } = useServerConnection();
  const [timeMs, setTimeMs] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getServerTime, intervalMs]);
  return timeMs;
}
