import { describeSignInError, limits, signInCodeField } from '@pov/contract';
import { useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { useSession } from '../../api/session';
import { useDevice } from '../../device/DeviceContext';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { useBackButton } from '../../ui/useBackButton';
import { useRequestCode } from './useRequestCode';

interface CodeStepProps {
  contact: string;
  initialCode?: string;
  onBack: () => void;
}

export function CodeStep({ contact, initialCode = '', onBack }: CodeStepProps) {
  const { createId, getCountry } = useDevice();
  const { startSession } = useSession();
  const showToast = useShowToast();
  const [code, setCode] = useState(initialCode);
  // One id for all attempts, so that a code spent by a lost response still signs this phone in.
  const [verificationId] = useState(createId);
  const verification = useApiMutation('verifySignInCode', {
    meta: { showsOwnError: true },
    onSuccess: startSession,
  });
  const { requestCode, isRequesting, requestError } = useRequestCode(contact, () =>
    showToast('A new code is on its way.'),
  );
  useBackButton(true, onBack);

  function verifyCode(typedCode: string): void {
    verification.mutate({ id: verificationId, contact, country: getCountry(), code: typedCode });
  }

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    if (signInCodeField.isValidSync(typedCode)) verifyCode(typedCode);
  }

  return (
    <Screen
      title="Sign in"
      onBack={onBack}
      footer={
        <Button label="Sign in" isBusy={verification.isPending} onPress={() => verifyCode(code)} />
      }
    >
      <ScrollBody>
        <Text variant="title">Enter your code</Text>
        <Text color="muted">
          We sent it to {contact.trim()}. It works for {limits.signInCodeMinutes} minutes.
        </Text>
        <TextField
          label="Six-digit code"
          value={code}
          onChangeText={changeCode}
          error={describeSignInError(verification.error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={!initialCode}
        />
        <Button
          variant="plain"
          label="Send a new code"
          isBusy={isRequesting}
          onPress={requestCode}
        />
        <ErrorText message={requestError} />
      </ScrollBody>
    </Screen>
  );
}
