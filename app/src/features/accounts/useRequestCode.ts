import { describeSignInError } from '@pov/contract';
import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';

export function useRequestCode(contact: string, onSuccess: () => void) {
  const { createId, getCountry } = useDevice();
  const mutation = useApiMutation('requestSignInCode', {
    meta: { showsOwnError: true },
    onSuccess,
  });
  return {
    requestCode: () => mutation.mutate({ id: createId(), contact, country: getCountry() }),
    isRequesting: mutation.isPending,
    requestError: describeSignInError(mutation.error),
  };
}
