import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
