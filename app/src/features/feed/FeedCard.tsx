import type { Ask } from '@pov/contract';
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
  const [height, setHeight] = useState(0);

  // Votes are final, so the next card must not jump under a thumb when this one goes.
  if (!ask)
    return (
      <Card style={{ minHeight: height }}>
        <GoneAskNotice key={listedAsk.id} askId={listedAsk.id} />
      </Card>
    );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <AskCard ask={ask} onOpen={() => openScreen({ name: 'ask', askId: ask.id })} />
    </View>
  );
});
