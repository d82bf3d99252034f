import { LiveClient } from '@pov/contract';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useConnection } from './connection';

/** Keeps the socket open, refetches on each change, and shows whether changes are arriving. */
export function LiveIndicator({ token, isReachable }: { token: string; isReachable: boolean }) {
  const { refreshQueries } = useConnection();
  const [isSubscribed, setIsSubscribed] = useState(false);
  const isLive = isSubscribed && isReachable;

  // The browser reports a lost network long before the socket's heartbeat times out.
  useEffect(() => onlineManager.subscribe(refreshQueries), [refreshQueries]);

  useEffect(() => {
    const client = new LiveClient({
      serverUrl: location.origin,
      token,
      createSocket: (url) => new WebSocket(url),
    });
    client.subscribe('moderation');
    client.addListener(({ type }) => {
      if (type === 'subscribed') setIsSubscribed(true);
      if (type === 'disconnected') setIsSubscribed(false);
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
