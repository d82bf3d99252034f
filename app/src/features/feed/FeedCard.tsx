import type { Ask } from '@pov/contract';
import { useRecyclingState } from '@shopify/flash-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '../../navigation/navigation';
import { Card } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { useListedAsk } from '../asks/askCache';
import { AskCard } from '../asks/AskCard';
import { useOutboxEntry } from '../outbox/useOutbox';

function GoneAskNotice({ askId }: { askId: string }) {
  const failure = useOutboxEntry('vote', askId)?.failure;
  if (!failure) return <EmptyState icon={Hourglass} title="This ask is no longer open." />;
  return <EmptyState icon={Hourglass} title={failure.message} detail="Your vote wasn't counted." />;
}

export const FeedCard = memo(function FeedCard({ listedAsk }: { listedAsk: Ask }) {
  const { openScreen } = useNavigation();
  const ask = useListedAsk(listedAsk);
  // Recycling must not reset `height`: no layout event follows if the next card is equally tall.
  const [height, setHeight] = useState(0);
  const [wasShown] = useRecyclingState(ask !== null, [listedAsk.id]);

  // Votes are final, so the next card must not jump under a thumb when this one goes.
  if (!ask)
    return (
      <Card style={wasShown && { minHeight: height }}>
        <GoneAskNotice key={listedAsk.id} askId={listedAsk.id} />
      </Card>
    );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <AskCard ask={ask} onOpen={() => openScreen({ name: 'ask', askId: ask.id })} />
    </View>
  );
});
