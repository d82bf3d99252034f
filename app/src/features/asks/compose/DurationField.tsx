import type { Duration } from '@pov/contract';
import { ChipGroup } from '../../../ui/Chip';

const spokenLabels: Record<Duration, string> = {
  '15m': '15 minutes',
  '1h': '1 hour',
  '3h': '3 hours',
  '1d': '1 day',
  '1w': '1 week',
  '1mo': '1 month',
  open: 'Open, with no end',
};

interface DurationFieldProps<Value extends Duration> {
  durations: readonly Value[];
  value: Value;
  onChange: (duration: Value) => void;
}

export function DurationField<Value extends Duration>({
  durations,
  ...props
}: DurationFieldProps<Value>) {
  const options = durations.map((value) => ({
    value,
    label: value === 'open' ? 'Open' : value,
    spokenLabel: spokenLabels[value],
  }));
  return <ChipGroup label="Open for" options={options} {...props} />;
}
