import { LiveClient, type LiveClientEvent, type Topic } from '@pov/contract';
import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import { createRequiredContext } from '../state/createRequiredContext';
import { useServerConnection } from './ApiContext';
import { probeServer } from './connectivity';
import { getQueryResource, invalidateResource, refetchQueries } from './queries';
import type { Session } from './session';

const [LiveContext, useLiveClient] = createRequiredContext<LiveClient>('LiveContext');
export { useLiveClient };

/** Feeds are left alone, so that no card moves under a thumb. Each card checks its own ask. */
function refetchAllButFeeds(queryClient: QueryClient): void {
  void refetchQueries(queryClient, ({ queryKey }) => getQueryResource(queryKey) !== 'feed');
}

function applyEvent(queryClient: QueryClient, userTopic: Topic, event: LiveClientEvent): void {
  if (event.type === 'resource.changed') {
    void invalidateResource(queryClient, event.resource, event.id);
    if (event.resource === 'points') void invalidateResource(queryClient, 'me');
  } else if (
    event.type === 'access.changed' ||
    (event.type === 'subscribed' && event.topic === userTopic)
  ) {
    refetchAllButFeeds(queryClient);
  } else if (event.type === 'disconnected' && event.isUnauthorized) {
    // The response says whether the session ended or the account is suspended.
    void invalidateResource(queryClient, 'me');
  }
}

/** Keeps one socket open, and keeps the query cache in step with its events. */
export function LiveProvider({ session, children }: { session: Session; children: ReactNode }) {
  const { network } = useDevice();
  const { serverUrl, api } = useServerConnection();
  const queryClient = useQueryClient();
  const [client] = useState(
    () => new LiveClient({ serverUrl, token: session.token, createSocket: network.createSocket }),
  );

  useEffect(() => {
    const userTopic: Topic = `user_${session.accountId}`;
    const cleanups = [
      client.subscribe(userTopic),
      client.addListener((event) => applyEvent(queryClient, userTopic, event)),
      // The system drops a background app's socket without telling it.
      focusManager.subscribe((isFocused) => isFocused && client.connect()),
      onlineManager.subscribe((isOnline) => isOnline && !client.isConnected && client.connect()),
      // The socket is often the first to notice that the connection has gone or come back.
      client.addListener(({ type }) => {
        if (type === (onlineManager.isOnline() ? 'disconnected' : 'ready')) void probeServer(api);
      }),
    ];
    client.connect();
    return () => {
      cleanups.forEach((cleanup) => cleanup());
      client.disconnect();
    };
  }, [api, client, queryClient, session.accountId]);

  return <LiveContext value={client}>{children}</LiveContext>;
}

/** Subscribes to `topic` while the component is mounted. */
export function useTopic(topic: Topic | null): void {
  const client = useLiveClient();
  useEffect(() => (topic ? client.subscribe(topic) : undefined), [client, topic]);
}

export function useLiveEvents(onEvent: (event: LiveClientEvent) => void): void {
  const client = useLiveClient();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => client.addListener((event) => handleEvent(event)), [client]);
}
