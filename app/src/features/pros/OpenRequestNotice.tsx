import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useApiQuery } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Tells a Pro that the ask on the screen is waiting for their verdict. */
export function OpenRequestNotice({ askId }: { askId: string }) {
  const { openScreen } = useNavigation();
  const request = useApiQuery('listProRequests', { list: 'inbox', askId }).data?.items[0];
  if (!request?.asker) return null;
  return (
    <Notice icon={BadgeCheck} title={`${request.asker.displayName} asked for your verdict`}>
      <Button isCompact label="Answer" onPress={() => openScreen({ name: 'proAnswer', askId })} />
    </Notice>
  );
}
