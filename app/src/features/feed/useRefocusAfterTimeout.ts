import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStateChange } from '../../api/useAppStateChange';
import { useIsFocused } from '../../navigation/navigation';

const hiddenTimeoutMs = 3 * 60_000;

/** Calls `onRefocus` when the screen is visible again after at least `hiddenTimeoutMs`. */
export function useRefocusAfterTimeout(onRefocus: () => void): void {
  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(setIsAppActive);
  const isVisible = useIsFocused() && isAppActive;
  const hiddenAtMsRef = useRef(Infinity);
  const handleRefocus = useEffectEvent(onRefocus);

  useEffect(() => {
    if (!isVisible) hiddenAtMsRef.current = Date.now();
    else if (Date.now() - hiddenAtMsRef.current >= hiddenTimeoutMs) handleRefocus();
  }, [isVisible]);
}
