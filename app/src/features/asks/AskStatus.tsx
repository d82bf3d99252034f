import type { Ask } from '@pov/contract';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useServerTime } from '../../api/useServerTime';
import { formatCountdown, formatDuration } from '../../ui/durations';
import { Pill, type PillProps } from '../../ui/Pill';

const stateLabels = {
  pending: 'Being checked',
  closed: 'Ended',
  decided: 'Decided',
  removed: 'Removed',
};

const coarseTickMs = 10_000;

function describeStatus(ask: Ask, nowMs: number, showsSeconds = false): PillProps {
  if (ask.state !== 'live') return { text: stateLabels[ask.state], color: 'muted' };

  const remainingMs = ask.endsAt === null ? null : Date.parse(ask.endsAt) - nowMs;
  if (remainingMs !== null && remainingMs <= 0) return { text: stateLabels.closed, color: 'muted' };
  if (showsSeconds) {
    const countdown = remainingMs === null ? 'no end' : formatCountdown(remainingMs);
    return { icon: Radio, color: 'accent', text: `Live · ${countdown}` };
  }
  return {
    icon: Clock,
    text: remainingMs === null ? 'Open' : `${formatDuration(remainingMs)} left`,
  };
}

/** The state or the time left. The timer's state is local, so a tick re-renders nothing else. */
export function AskStatus({ ask, showsSeconds }: { ask: Ask; showsSeconds?: boolean }) {
  const nowMs = useServerTime(showsSeconds ? 1000 : coarseTickMs);
  return <Pill {...describeStatus(ask, nowMs, showsSeconds)} />;
}

/** The text of `AskStatus`, for use inside a `Text`. */
export function AskStatusText({ ask }: { ask: Ask }) {
  return describeStatus(ask, useServerTime(coarseTickMs)).text;
}
