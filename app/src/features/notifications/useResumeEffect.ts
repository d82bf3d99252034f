import { useEffect, useEffectEvent } from 'react';
import { useLiveEvents } from '../../api/live';
import { useAppStateChange } from '../../api/useAppStateChange';

/** Calls `onResume` on mount, on each return to the foreground and after each reconnect. */
export function useResumeEffect(onResume: () => void): void {
  const handleMount = useEffectEvent(onResume);
  useEffect(() => handleMount(), []);
  useAppStateChange((isActive) => isActive && onResume());
  useLiveEvents((event) => event.type === 'ready' && onResume());
}
