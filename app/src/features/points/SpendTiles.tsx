import {
  durationMinutes,
  flagDefaults,
  formatCount,
  getSpendCost,
  limits,
  type Ask,
  type SpendKind,
} from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Rocket from 'lucide-react-native/icons/rocket';
import { useApiQuery } from '../../api/queries';
import { useServerTime } from '../../api/useServerTime';
import { useNavigation } from '../../navigation/navigation';
import { formatDuration } from '../../ui/durations';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useCurrentUser } from '../accounts/currentUser';
import { SpendTile, StatusTile } from './SpendTile';
import { useSpend } from './useSpend';

function formatCost(kind: SpendKind): string {
  return formatCount(getSpendCost(kind), 'point');
}

function canExtend({ liveAt, endsAt }: Ask): boolean {
  if (liveAt === null || endsAt === null) return false;
  const totalMinutes = Math.round((Date.parse(endsAt) - Date.parse(liveAt)) / 60_000);
  return totalMinutes + limits.extendMinutes <= durationMinutes['1mo'];
}

function ExtendTile({ ask }: { ask: Ask }) {
  const { spendPoints, isSpending } = useSpend();
  return (
    <SpendTile
      icon={ClockPlus}
      title="Extend"
      detail={formatCost('extend')}
      hint="Keeps voting open for another hour"
      isBusy={isSpending}
      onPress={() => spendPoints({ kind: 'extend', askId: ask.id })}
    />
  );
}

function BoostTile({ ask }: { ask: Ask }) {
  const { spendPoints, isSpending } = useSpend();
  const nowMs = useServerTime(10_000);
  const remainingMs = ask.boostedUntil === null ? 0 : Date.parse(ask.boostedUntil) - nowMs;
  if (remainingMs > 0) {
    return (
      <StatusTile icon={Rocket} title="Boosted" detail={`${formatDuration(remainingMs)} left`} />
    );
  }
  return (
    <SpendTile
      icon={Rocket}
      title="Boost"
      detail={formatCost('boost')}
      hint="Puts this ask first in feeds for an hour"
      isBusy={isSpending}
      onPress={() => spendPoints({ kind: 'boost', askId: ask.id })}
    />
  );
}

/** What the owner can spend points on for this ask, each with its price. */
export function SpendTiles({ ask }: { ask: Ask }) {
  const { points } = useCurrentUser();
  const { openScreen } = useNavigation();
  const { data: flags = flagDefaults, isLoading } = useApiQuery('getFlags', undefined);
  if (ask.state !== 'live' && ask.state !== 'closed') return null;

  const showsExtend = ask.state === 'live' && canExtend(ask);
  const showsBoost = ask.state === 'live' && !isLoading && flags.boost_enabled;
  return (
    <Column gap="sm">
      <Row gap="sm">
        {showsExtend && <ExtendTile ask={ask} />}
        {showsBoost && <BoostTile ask={ask} />}
        <SpendTile
          icon={BadgeCheck}
          title="Ask a Pro"
          detail={formatCost('pro')}
          hint="Opens the list of Pros"
          onPress={() => openScreen({ name: 'proPicker', askId: ask.id })}
        />
      </Row>
      <Text variant="caption" color="muted">
        You have {formatCount(points, 'point')}.{showsExtend && ' Extend adds an hour.'}
        {showsBoost && ' Boost puts your ask first in feeds for an hour.'}
      </Text>
    </Column>
  );
}
