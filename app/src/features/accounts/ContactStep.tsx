import { appName } from '@pov/contract';
import { StyleSheet } from 'react-native';
import { useSession } from '../../api/session';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { useRequestCode } from './useRequestCode';
import { WelcomeArt } from './WelcomeArt';

interface ContactStepProps {
  contact: string;
  onChangeContact: (contact: string) => void;
  onCodeSent: () => void;
}

export function ContactStep({ contact, onChangeContact, onCodeSent }: ContactStepProps) {
  const { notice } = useSession();
  useAnnouncement(notice);
  const { requestCode, isRequesting, requestError } = useRequestCode(contact, onCodeSent);
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const hasMessage = Boolean(requestError ?? notice);
  const hasRoomForArt = !hasLargeText && !(isNarrow && hasMessage);

  const contactField = (
    <TextField
      label="Phone number or email"
      value={contact}
      onChangeText={onChangeContact}
      onSubmitEditing={requestCode}
      error={requestError}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      enterKeyHint="send"
    />
  );
  // Under large text the field scrolls, since a footer that holds it would not fit above the keyboard.
  const footer = (
    <>
      {!hasLargeText && contactField}
      <Button label="Send me a code" isBusy={isRequesting} onPress={requestCode} />
    </>
  );

  return (
    <Screen kind="root" title={appName} footer={footer}>
      <ScrollBody>
        {notice !== undefined && (
          <Card>
            <Text role="alert" variant="strong" isCentered>
              {notice}
            </Text>
          </Card>
        )}
        <Column gap="md" style={styles.introduction}>
          {hasRoomForArt && <WelcomeArt />}
          <Text variant="title" isCentered>
            Ask before you buy
          </Text>
          {!hasLargeText && (
            <Text color="muted" isCentered>
              Snap it, ask, and get true counts and kind reasons while you're still in the fitting
              room.
            </Text>
          )}
        </Column>
        {hasLargeText && contactField}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', maxWidth: 320 },
});
