import { useAtomValue } from 'jotai';
import { hasCastVoteAtom } from '../outbox/useOutbox';
import { useFirstPushPermissionRequest } from './pushPermission';
import { useOpenTappedPush } from './useOpenTappedPush';
import { usePushRegistration } from './usePushRegistration';
import { useTimeZoneSync } from './useTimeZoneSync';

/** Mounted once for a signed-up user. It is a component so that its updates re-render nothing else. */
export function PushEffects(): null {
  // The prompt follows the server's confirmation, so it never delays or replaces the vote.
  useFirstPushPermissionRequest(useAtomValue(hasCastVoteAtom));
  usePushRegistration();
  useOpenTappedPush();
  useTimeZoneSync();
  return null;
}
