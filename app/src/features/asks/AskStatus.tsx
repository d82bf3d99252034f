import type { Ask } from '@pov/contract';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useServerTime } from '../../api/useServerTime';
import { formatCountdown, formatDuration } from '../../ui/durations';
import { Pill } from '../../ui/Pill';

const stateLabels = {
  pending: 'Being checked',
  closed: 'Ended',
  decided: 'Decided',
  removed: 'Removed',
};

/** The state or the time left. It keeps the clock to itself, so a tick re-renders nothing else. */
export function AskStatus({ ask, showsSeconds }: { ask: Ask; showsSeconds?: boolean }) {
  const nowMs = useServerTime(showsSeconds ? 1000 : 10_000);
  if (ask.state !== 'live') return <Pill text={stateLabels[ask.state]} color="muted" />;

  const remainingMs = ask.endsAt === null ? null : Date.parse(ask.endsAt) - nowMs;
  if (remainingMs !== null && remainingMs <= 0)
    return <Pill text={stateLabels.closed} color="muted" />;
  if (showsSeconds) {
    return (
      <Pill
        icon={Radio}
        color="accent"
        text={`Live · ${remainingMs === null ? 'no end' : formatCountdown(remainingMs)}`}
      />
    );
  }
  return (
    <Pill
      icon={Clock}
      text={remainingMs === null ? 'Open' : `${formatDuration(remainingMs)} left`}
    />
  );
}
