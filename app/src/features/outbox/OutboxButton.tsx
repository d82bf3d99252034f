import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useNavigation } from '../../navigation/navigation';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { useOutboxEntries } from './useOutbox';

/** Sits in a header, where it can appear without moving a card under the user's thumb. */
export function OutboxButton() {
  const { openScreen } = useNavigation();
  const isNarrow = useIsNarrow();
  // A vote's first attempt is too brief to count as waiting.
  const entries = useOutboxEntries().filter(
    ({ item, status }) => item.kind === 'ask' || status !== 'sending',
  );
  if (entries.length === 0) return null;

  const failedCount = entries.filter(({ failure }) => failure).length;
  const count = failedCount || entries.length;
  const label = `${count} ${failedCount > 0 ? 'not sent' : 'waiting'}`;
  return (
    <Touchable label={label} onPress={() => openScreen({ name: 'outbox' })}>
      <Pill
        text={isNarrow ? String(count) : label}
        icon={failedCount > 0 ? CircleAlert : CloudUpload}
        color={failedCount > 0 ? 'danger' : 'text'}
      />
    </Touchable>
  );
}
