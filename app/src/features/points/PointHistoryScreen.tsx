import {
  earningHint,
  formatCount,
  formatNumber,
  selectPlural,
  type PointTransaction,
} from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Heart from 'lucide-react-native/icons/heart';
import Rocket from 'lucide-react-native/icons/rocket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { useApiPages } from '../../api/queries';
import { useServerTime } from '../../api/useServerTime';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { formatTimeAgo } from '../../ui/durations';
import { IconAvatar } from '../../ui/IconAvatar';
import { Card, Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TouchableRow } from '../../ui/Touchable';
import { useCurrentUser } from '../accounts/currentUser';

const reasons = {
  vote: { icon: Heart, title: 'You voted' },
  correct: { icon: CircleCheck, title: 'Your vote matched' },
  extend: { icon: ClockPlus, title: 'You extended an ask' },
  boost: { icon: Rocket, title: 'You boosted an ask' },
  pro: { icon: BadgeCheck, title: 'You asked a Pro' },
  refund: { icon: Undo, title: 'Pro request refunded' },
};

function TransactionRow({ transaction }: { transaction: PointTransaction }) {
  const { openScreen } = useNavigation();
  const nowMs = useServerTime(60_000);
  const { reason, delta, askId, question, createdAt } = transaction;
  const timeAgo = formatTimeAgo(nowMs - Date.parse(createdAt));
  const content = (
    <Row gap="md">
      <IconAvatar icon={reasons[reason].icon} />
      <Column fills gap="xs">
        <Text>{reasons[reason].title}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {question ? `${timeAgo} · ${question}` : timeAgo}
        </Text>
      </Column>
      <Text variant="strong" color={delta > 0 ? 'accent' : 'text'}>
        {delta > 0 ? `+${delta}` : `−${-delta}`}
      </Text>
    </Row>
  );
  if (askId === null) return <View accessible>{content}</View>;
  return <TouchableRow onPress={() => openScreen({ name: 'ask', askId })}>{content}</TouchableRow>;
}

function BalanceCard() {
  const { points } = useCurrentUser();
  return (
    <Card gap="sm">
      <View accessible role="group" aria-label={`Balance: ${formatCount(points, 'point')}`}>
        <Text variant="display" color="accent" isCentered>
          {formatNumber(points)}
        </Text>
        <Text variant="strong" isCentered>
          {selectPlural(points, 'point')}
        </Text>
      </View>
      <Text variant="caption" color="muted" isCentered>
        {`${earningHint} Points can't be bought or cashed out.`}
      </Text>
    </Card>
  );
}

export function PointHistoryScreen() {
  const { openScreen } = useNavigation();
  const query = useApiPages('listPointTransactions', {});
  const action = { label: 'Go to the feed', onPress: () => openScreen({ name: 'feed' }) };
  return (
    <Screen title="Points history">
      <PagedList
        query={query}
        header={<BalanceCard />}
        empty={<EmptyState icon={Sparkles} title="Your first vote earns a point" action={action} />}
        renderItem={({ item }) => <TransactionRow transaction={item} />}
      />
    </Screen>
  );
}
