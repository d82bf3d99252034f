import { formatCount, hasErrorCode, type Topic } from '@pov/contract';
import { matchQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useLiveEvents, useTopic } from '../../api/live';
import { buildQueryKey, refetchQueries, useApiQuery } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { TopTabs } from '../../navigation/TopTabs';
import { IconButton } from '../../ui/IconButton';
import { QueryPlaceholder } from '../../ui/states';
import { ChatTab } from '../chat/ChatTab';
import { AsksTab } from './AsksTab';
import { CartTab } from './cart/CartTab';
import { PollsTab } from './polls/PollsTab';
import { useWaitingCounts } from './useWaitingCounts';

const tabComponents = { chat: ChatTab, polls: PollsTab, cart: CartTab, asks: AsksTab };
type TabKey = keyof typeof tabComponents;

const tabEndpointNames = ['listMessages', 'listPolls', 'listCartItems', 'listCircleAsks'] as const;

function refetchTabs(queryClient: QueryClient, circleId: string): void {
  const queryKeys = tabEndpointNames.map((name) => buildQueryKey(name, { circleId }));
  void refetchQueries(queryClient, (query) =>
    queryKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  );
}

interface CircleScreenProps {
  circleId: string;
  initialTab?: TabKey;
}

function CircleTabs({ circleId, initialTab = 'chat' }: CircleScreenProps) {
  const queryClient = useQueryClient();
  const [activeKey, setActiveKey] = useState(initialTab);
  const waitingCounts = useWaitingCounts(circleId);
  const topic: Topic = `circle_${circleId}`;

  useTopic(topic);
  // Events cover what follows a subscription, and this refetch covers what came before it.
  useLiveEvents((event) => {
    if (event.type === 'subscribed' && event.topic === topic) refetchTabs(queryClient, circleId);
  });

  function buildTab(key: TabKey, name: string, waitingCount = 0) {
    const showsCount = key !== activeKey && waitingCount > 0;
    return { key, title: showsCount ? `${name} (${waitingCount})` : name };
  }

  return (
    <TopTabs
      tabs={[
        buildTab('chat', 'Chat', waitingCounts.chat),
        buildTab('polls', 'Polls', waitingCounts.polls),
        buildTab('cart', 'Cart'),
        buildTab('asks', 'Asks'),
      ]}
      activeKey={activeKey}
      onChange={setActiveKey}
      renderTab={(key) => {
        const Tab = tabComponents[key];
        return <Tab circleId={circleId} />;
      }}
    />
  );
}

export function CircleScreen({ circleId, initialTab }: CircleScreenProps) {
  const { openScreen } = useNavigation();
  const listedCircles = useApiQuery('listCircles', undefined, { refetchOnMount: false }).data;
  const query = useApiQuery('getCircle', { circleId });
  const circle = query.data ?? listedCircles?.items.find(({ id }) => id === circleId);

  if (!circle || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="Circle">
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={circle.name}
      subtitle={formatCount(circle.memberCount, 'member')}
      actions={
        <IconButton
          icon={Settings2}
          label="Members and settings"
          onPress={() => openScreen({ name: 'circleSettings', circleId })}
        />
      }
    >
      <CircleTabs circleId={circleId} initialTab={initialTab} />
    </Screen>
  );
}

export function CirclePollsScreen({ circleId }: { circleId: string }) {
  return <CircleScreen circleId={circleId} initialTab="polls" />;
}

export function CircleCartScreen({ circleId }: { circleId: string }) {
  return <CircleScreen circleId={circleId} initialTab="cart" />;
}
