import { hasErrorCode, timeZoneField, type Input, type User } from '@pov/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { storeCurrentUser } from './currentUser';
import { useEraseDataAndSignOut } from './useSignOut';

/** The fixed-offset IANA zone nearest to the phone's clock. As in POSIX, west is positive. */
function getFixedOffsetTimeZone(): string {
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${offsetHours < 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function useSignUp() {
  const api = useApi();
  const { getTimeZone } = useDevice();
  const queryClient = useQueryClient();
  const eraseDataAndSignOut = useEraseDataAndSignOut();

  /** A phone's time zone can be a bare offset, or be missing from the server's time zone data. */
  async function createUser(fields: Omit<Input<'signUp'>, 'timeZone'>): Promise<User> {
    const timeZone = getTimeZone();
    try {
      if (timeZoneField.isValidSync(timeZone)) return await api.signUp({ ...fields, timeZone });
    } catch (error) {
      if (!hasErrorCode(error, 'unknown_time_zone')) throw error;
    }
    return api.signUp({ ...fields, timeZone: getFixedOffsetTimeZone() });
  }

  return useMutation({
    mutationFn: createUser,
    meta: { showsOwnError: true },
    onSuccess: (user) => storeCurrentUser(queryClient, user),
    // With these refusals, the server has erased the account.
    onError: (error) =>
      hasErrorCode(error, 'under_age', 'suspended') && eraseDataAndSignOut(error.message),
  });
}
