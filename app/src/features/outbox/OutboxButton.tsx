import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useNavigation } from '../../navigation/navigation';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { useOutboxEntries } from './useOutbox';

/** Sits in a header, where it can appear without moving a card under the user's thumb. */
export function OutboxButton() {
  const { openScreen } = useNavigation();
  // A vote's first attempt is too brief to count as waiting.
  const entries = useOutboxEntries().filter(
    ({ item, status }) => item.kind === 'ask' || status !== 'sending',
  );
  if (entries.length === 0) return null;

  const failedCount = entries.filter(({ failure }) => failure).length;
  const label = failedCount > 0 ? `${failedCount} not sent` : `${entries.length} waiting`;
  return (
    <Touchable label={label} onPress={() => openScreen({ name: 'outbox' })}>
      <Pill
        text={label}
        icon={failedCount > 0 ? CircleAlert : CloudUpload}
        color={failedCount > 0 ? 'danger' : 'text'}
      />
    </Touchable>
  );
}
