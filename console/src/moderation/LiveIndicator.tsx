import { LiveClient } from '@pov/contract';
import { useEffect, useState } from 'react';
import { useConnection } from './connection';

/** Keeps the socket open, refetches on each change, and shows whether changes are arriving. */
export function LiveIndicator({ token }: { token: string }) {
  const { refreshQueries } = useConnection();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    const client = new LiveClient({
      serverUrl: location.origin,
      token,
      createSocket: (url) => new WebSocket(url),
    });
    client.subscribe('moderation');
    client.addListener(({ type }) => {
      if (type === 'subscribed') setIsLive(true);
      if (type === 'disconnected') setIsLive(false);
      // After a denial or a disconnect, the refetch finds out whether the session has ended.
      if (type !== 'ready' && type !== 'pong') refreshQueries();
    });
    client.connect();
    return () => client.disconnect();
  }, [token, refreshQueries]);

  return (
    <span className="live-indicator caption muted" data-live={isLive}>
      {isLive ? 'Live' : 'Connecting…'}
    </span>
  );
}
