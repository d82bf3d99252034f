import { useMutation } from '@tanstack/react-query';
import { use } from 'react';
import { describeError } from '../shared/api';
import { useConnection } from './connection';
import { ShowToastContext } from './ui/Toast';

interface ModerationMutationOptions<Variables> {
  sendRequest: (variables: Variables) => Promise<unknown>;
  describeRequest: (variables: Variables) => string;
  onError?: (error: Error, variables: Variables) => void;
}

/** Returns the function that sends an action, says how it went and refetches the screen. */
export function useModerationMutation<Variables>({
  sendRequest,
  describeRequest,
  onError,
}: ModerationMutationOptions<Variables>): (variables: Variables) => void {
  const { refreshQueries } = useConnection();
  const showToast = use(ShowToastContext);
  const { mutate } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (_output, variables) => showToast({ text: describeRequest(variables) }),
    onError(error, variables) {
      showToast({
        text: `Not saved: ${describeRequest(variables)}. ${describeError(error)}`,
        isError: true,
      });
      onError?.(error, variables);
    },
    onSettled: refreshQueries,
  });
  return mutate;
}
