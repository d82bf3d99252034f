import type { Notification } from '@pov/contract';
import { useServerTime } from '../../api/useServerTime';
import { useNavigation } from '../../navigation/navigation';
import { parseLinkPath } from '../../navigation/parseLink';
import { formatTimeAgo } from '../../ui/durations';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { TouchableRow } from '../../ui/Touchable';

export function NotificationRow({
  notification: { title, body, link, createdAt },
}: {
  notification: Notification;
}) {
  const { openScreen } = useNavigation();
  const showToast = useShowToast();
  const nowMs = useServerTime(60_000);

  function openSubject(): void {
    const route = parseLinkPath(link ?? '');
    if (route) openScreen(route);
    else showToast("This isn't available anymore.");
  }

  return (
    <TouchableRow onPress={openSubject}>
      <Card>
        <Text variant="strong">{title}</Text>
        <Text>{body}</Text>
        <Text variant="caption" color="muted">
          {formatTimeAgo(nowMs - Date.parse(createdAt))}
        </Text>
      </Card>
    </TouchableRow>
  );
}
