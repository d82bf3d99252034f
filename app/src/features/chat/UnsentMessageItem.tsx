import { useAtomValue, useSetAtom } from 'jotai';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { useShowConfirmation, useShowMenu } from '../../ui/dialogs';
import { ErrorText } from '../../ui/ErrorText';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Bubble } from './Bubble';
import {
  discardMessageAtom,
  retryMessagesAtom,
  sendFailuresAtom,
  type UnsentMessage,
} from './chatState';

export function UnsentMessageItem({ message }: { message: UnsentMessage }) {
  const showMenu = useShowMenu();
  const showConfirmation = useShowConfirmation();
  const discardMessage = useSetAtom(discardMessageAtom);
  const retryMessages = useSetAtom(retryMessagesAtom);
  const failure = useAtomValue(sendFailuresAtom)[message.circleId];

  function confirmDiscard(): void {
    showConfirmation({
      title: 'Discard this message?',
      message: 'What you wrote is deleted from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: () => discardMessage(message.id),
    });
  }

  function openMenu(): void {
    // A request in flight cannot be taken back.
    if (failure === undefined) return;
    showMenu("This message wasn't sent", [
      { label: 'Try again', detail: failure, icon: RotateCw, onPress: retryMessages },
      {
        label: 'Discard',
        icon: Trash,
        isDestructive: true,
        onPress: confirmDiscard,
      },
    ]);
  }

  return (
    <Column style={styles.item}>
      <Bubble message={message} isOwn hasTail onOpenMenu={openMenu} />
      {failure === undefined ? (
        <Text variant="caption" color="muted">
          Sending…
        </Text>
      ) : (
        <Row>
          <ErrorText message="Not sent" />
          <Button label="Retry" variant="plain" isCompact icon={RotateCw} onPress={retryMessages} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-end', paddingTop: 3 } });
