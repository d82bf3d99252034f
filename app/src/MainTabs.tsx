import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { PushEffects } from './features/notifications/PushEffects';
import { Layer } from './navigation/Layer';
import { activeTabAtom } from './navigation/navigation';
import { RouteScreen } from './navigation/RouteScreen';
import { screens } from './screens';
import { TabBar } from './TabBar';
import { Column } from './ui/layout';

/** A tab is mounted when it is first opened, and then keeps its state. */
export function MainTabs() {
  const activeTab = useAtomValue(activeTabAtom);
  const [openedTabs, setOpenedTabs] = useState([activeTab]);
  if (!openedTabs.includes(activeTab)) setOpenedTabs([...openedTabs, activeTab]);

  return (
    <Column fills>
      <Column fills>
        {openedTabs.map((name) => (
          <Layer key={name} testID={`route:${name}`} isActive={name === activeTab}>
            <RouteScreen screens={screens} name={name} />
          </Layer>
        ))}
      </Column>
      <TabBar />
      <PushEffects />
    </Column>
  );
}
