import { durations, type Duration } from '@pov/contract';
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

const options = durations.map((value) => ({
  value,
  label: value === 'open' ? 'Open' : value,
  spokenLabel: spokenLabels[value],
}));

export function DurationField(props: { value: Duration; onChange: (duration: Duration) => void }) {
  return <ChipGroup label="Open for" options={options} {...props} />;
}
