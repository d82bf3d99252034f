import { feedTabs, formatCount, formatNumber, type FeedTab } from '@pov/contract';
import { capitalize } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { TopTabs } from '../../navigation/TopTabs';
import { IconButton } from '../../ui/IconButton';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { useCurrentUser } from '../accounts/currentUser';
import { OutboxButton } from '../outbox/OutboxButton';
import { FeedList } from './FeedList';

export function FeedScreen() {
  const { isTeen, points } = useCurrentUser();
  const { openScreen } = useNavigation();
  const [activeTab, setActiveTab] = useState<FeedTab>('everyone');
  const tabs = feedTabs
    .filter((tab) => tab !== 'nearby' || !isTeen)
    .map((tab) => ({ key: tab, title: capitalize(tab) }));

  const actions = (
    <>
      <OutboxButton />
      <Touchable
        label={formatCount(points, 'point')}
        onPress={() => openScreen({ name: 'pointHistory' })}
      >
        <Pill icon={Sparkles} text={formatNumber(points)} />
      </Touchable>
      <IconButton
        icon={UserPlus}
        label="Find friends"
        onPress={() => openScreen({ name: 'friends' })}
      />
    </>
  );

  return (
    <Screen kind="tab" title="Feed" actions={actions}>
      <TopTabs
        tabs={tabs}
        activeKey={activeTab}
        onChange={setActiveTab}
        renderTab={(tab) => <FeedList tab={tab} />}
      />
    </Screen>
  );
}
