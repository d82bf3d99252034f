import { useOpenTappedPush } from './useOpenTappedPush';
import { usePushRegistration } from './usePushRegistration';
import { useTimeZoneSync } from './useTimeZoneSync';

/** Mounted once for a signed-up user. It is a component so that its updates re-render nothing else. */
export function PushEffects(): null {
  usePushRegistration();
  useOpenTappedPush();
  useTimeZoneSync();
  return null;
}
