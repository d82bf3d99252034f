import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../../api/ApiContext';
import { useDevice } from '../../../device/DeviceContext';
import type { PermissionStatus } from '../../../device/permissions';
import { useCurrentUser } from '../../accounts/currentUser';
import { matchAddressBook, type ContactMatch, type MatchProgress } from './matchAddressBook';

/**
 * `matching` requests the permission, matches the address book and resolves with the permission's
 * status. `matches` is component state, so that no contact's name reaches the persisted cache.
 */
export function useContactMatching() {
  const api = useApi();
  const { permissions, contactBook } = useDevice();
  const { country } = useCurrentUser();
  const [progress, setProgress] = useState<MatchProgress | null>(null);
  const [matches, setMatches] = useState<ContactMatch[]>([]);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function matchContacts(): Promise<PermissionStatus> {
    setProgress(null);
    setMatches([]);
    const status = await permissions.requestPermission('contacts');
    if (status !== 'granted') return status;

    await matchAddressBook({
      api,
      entries: await contactBook.listEntries(),
      country,
      isCancelled: () => !isMountedRef.current,
      onProgress: setProgress,
      onMatches: (newMatches) => setMatches((earlierMatches) => [...earlierMatches, ...newMatches]),
    });
    return status;
  }

  const matching = useMutation({ mutationFn: matchContacts, meta: { showsOwnError: true } });
  return { matching, progress, matches };
}
