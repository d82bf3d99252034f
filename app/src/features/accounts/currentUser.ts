import type { User } from '@pov/contract';
import type { QueryClient } from '@tanstack/react-query';
import { buildQueryKey, useApiQuery } from '../../api/queries';
import { useSession } from '../../api/session';

/** For screens that are shown after sign-up. */
export function useCurrentUser(): User {
  const user = useApiQuery('getMe', undefined, { refetchOnMount: false }).data;
  if (!user) throw new Error('useCurrentUser was called before the user was loaded.');
  return user;
}

/** Unlike `useCurrentUser`, this does not re-render when the user's points change. */
export function useCurrentUserId(): string | undefined {
  return useSession().session?.accountId;
}

export function storeCurrentUser(queryClient: QueryClient, user: User): void {
  queryClient.setQueryData(buildQueryKey('getMe'), user);
}
