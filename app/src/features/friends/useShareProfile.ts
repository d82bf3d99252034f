import { appName } from '@pov/contract';
import { useCurrentUser } from '../accounts/currentUser';
import { useShareLink } from './useShareLink';

/** Returns the function that offers the link to the user's own profile. */
export function useShareProfile(): () => void {
  const { username } = useCurrentUser();
  const shareLink = useShareLink();
  return () => shareLink(`Add me on “${appName}”`, 'user', username);
}
