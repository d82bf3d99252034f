import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { OutboxEntry } from './outboxItems';

const statusStyles = {
  sending: { icon: CloudUpload, color: 'muted', text: 'Sending…' },
  waiting: { icon: CloudOff, color: 'muted', text: "Queued. Sends when you're online." },
  retrying: { icon: CloudUpload, color: 'muted', text: 'Queued. Trying again…' },
  failed: { icon: CircleAlert, color: 'danger', text: 'Not sent.' },
} as const;

/** One line on where a queued vote or ask stands. */
export function EntryStatus({ entry }: { entry: OutboxEntry }) {
  const { icon, color, text } = statusStyles[entry.status];
  return (
    <Row gap="sm">
      <Icon source={icon} size={16} color={color} />
      <Text
        variant="caption"
        color={color}
        accessibilityLiveRegion="polite"
        style={layoutStyles.shrink}
      >
        {entry.failure?.message ?? text}
      </Text>
    </Row>
  );
}
