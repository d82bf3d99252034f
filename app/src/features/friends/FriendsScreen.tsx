import type { RequestDirection } from '@pov/contract';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { Screen } from '../../navigation/Screen';
import { TopTabs } from '../../navigation/TopTabs';
import { IconButton } from '../../ui/IconButton';
import { AddByUsername } from './AddByUsername';
import { FriendList } from './FriendList';
import { RequestList } from './RequestList';
import { useShareProfile } from './useShareProfile';

type FriendsTab = 'friends' | RequestDirection;

const maxShownRequestCount = 99;

function formatRequestsTitle(count: number): string {
  if (count === 0) return 'Requests';
  return `Requests (${count > maxShownRequestCount ? `${maxShownRequestCount}+` : count})`;
}

export function FriendsScreen() {
  const [activeTab, setActiveTab] = useState<FriendsTab>('friends');
  const shareProfile = useShareProfile();
  const { incomingCount = 0 } = useApiQuery('countFriends', undefined).data ?? {};

  return (
    <Screen
      title="Friends"
      actions={<IconButton icon={Share} label="Share my profile" onPress={shareProfile} />}
      footer={<AddByUsername />}
    >
      <TopTabs<FriendsTab>
        tabs={[
          { key: 'friends', title: 'My friends' },
          { key: 'incoming', title: formatRequestsTitle(incomingCount) },
          { key: 'outgoing', title: 'Sent' },
        ]}
        activeKey={activeTab}
        onChange={setActiveTab}
        renderTab={(tab) => (tab === 'friends' ? <FriendList /> : <RequestList direction={tab} />)}
      />
    </Screen>
  );
}
