import { queueLimits } from '@pov/contract';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useConnection } from '../connection';

const renewalIntervalMs = (queueLimits.claimSeconds * 1000) / 2;

/** Shows other moderators that `itemId` is open here. A claim is advisory, so errors are ignored. */
export function useClaim(itemId: string | null): void {
  const { api } = useConnection();

  useEffect(() => {
    const sendClaim = () => void api.claimModerationItem({ itemId }).catch(noop);
    sendClaim();
    const timer = setInterval(sendClaim, renewalIntervalMs);
    return () => clearInterval(timer);
  }, [api, itemId]);

  useEffect(() => () => void api.claimModerationItem({ itemId: null }).catch(noop), [api]);
}
