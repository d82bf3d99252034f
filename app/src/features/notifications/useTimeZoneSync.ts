import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import { useCurrentUser } from '../accounts/currentUser';
import { useResumeEffect } from './useResumeEffect';

/** Keeps the user's time zone, by which quiet hours run, equal to the phone's. */
export function useTimeZoneSync(): void {
  const { getTimeZone } = useDevice();
  const user = useCurrentUser();
  // A failure needs no message: the next resume tries again.
  const update = useApiMutation('updateMe', { invalidates: ['me'], meta: { showsOwnError: true } });

  useResumeEffect(() => {
    const timeZone = getTimeZone();
    if (timeZone !== user.timeZone) update.mutate({ timeZone });
  });
}
