import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStateChange } from '../../api/useAppStateChange';
import { useIsFocused } from '../../navigation/navigation';

const minAbsenceMs = 3 * 60_000;

/** Calls `onReturn` when the user comes back after a while in another tab, screen or app. */
export function useReturnAfterAbsence(onReturn: () => void): void {
  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(setIsAppActive);
  const isVisible = useIsFocused() && isAppActive;
  const hiddenAtMsRef = useRef(Infinity);
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (!isVisible) hiddenAtMsRef.current = Date.now();
    else if (Date.now() - hiddenAtMsRef.current >= minAbsenceMs) handleReturn();
  }, [isVisible]);
}
