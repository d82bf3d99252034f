import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useLiveEvents } from '../../api/live';

/** Calls `onResume` on mount, on each return to the foreground and after each reconnect. */
export function useResumeEffect(onResume: () => void): void {
  const handleResume = useEffectEvent(onResume);
  useEffect(() => {
    handleResume();
    return focusManager.subscribe((isFocused) => isFocused && handleResume());
  }, []);
  useLiveEvents((event) => event.type === 'ready' && onResume());
}
