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
import { useShowConfirmation } from '../../ui/dialogs';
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

const confirmations = {
  extend: { title: 'Add an hour?', verb: 'Extend', effect: 'Keeps voting open for another hour.' },
  boost: { title: 'Boost this ask?', verb: 'Boost', effect: 'Puts it first in feeds for an hour.' },
};

/** A spend cannot be undone, so it asks first. */
function useConfirmedSpend(kind: keyof typeof confirmations, ask: Ask) {
  const { points } = useCurrentUser();
  const showConfirmation = useShowConfirmation();
  const { spendPoints, isSpending } = useSpend();
  const { title, verb, effect } = confirmations[kind];
  const sendSpend = () => spendPoints({ kind, askId: ask.id });

  function confirmSpend(): void {
    // The server's refusal says how to earn the missing points.
    if (points < getSpendCost(kind)) return sendSpend();
    showConfirmation({
      title,
      message: `${effect} You have ${formatCount(points, 'point')}.`,
      confirmLabel: `${verb} for ${formatCost(kind)}`,
      onConfirm: sendSpend,
    });
  }

  return {
    title: verb,
    detail: formatCost(kind),
    hint: effect,
    isBusy: isSpending,
    onPress: confirmSpend,
  };
}

function ExtendTile({ ask }: { ask: Ask }) {
  const tileProps = useConfirmedSpend('extend', ask);
  return <SpendTile icon={ClockPlus} {...tileProps} />;
}

function BoostTile({ ask }: { ask: Ask }) {
  const tileProps = useConfirmedSpend('boost', ask);
  const nowMs = useServerTime(10_000);
  const remainingMs = ask.boostedUntil === null ? 0 : Date.parse(ask.boostedUntil) - nowMs;
  if (remainingMs > 0) {
    return (
      <StatusTile icon={Rocket} title="Boosted" detail={`${formatDuration(remainingMs)} left`} />
    );
  }
  return <SpendTile icon={Rocket} {...tileProps} />;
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
        You have {formatCount(points, 'point')}. Voting earns more.
      </Text>
    </Column>
  );
}
