import { endpoints, hasErrorCode, type CityOption } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { randomInt } from 'es-toolkit';
import { useState } from 'react';
import { useServerConnection } from '../../api/ApiContext';
import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { getValidationMessage } from '../../ui/getValidationMessage';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useBackButton } from '../../ui/useBackButton';
import { CityField } from './CityField';
import { storeCurrentUser } from './currentUser';
import { isAdultOn } from './isAdultOn';
import { suggestUsername } from './suggestUsername';
import { TermsCheckbox } from './TermsCheckbox';
import { useForgetAccount } from './useSignOut';

const signUpSchema = endpoints.signUp.input;

export function ProfileStep({ birthDate, onBack }: { birthDate: string; onBack: () => void }) {
  const { getTimeZone } = useDevice();
  const { getServerTime } = useServerConnection();
  const queryClient = useQueryClient();
  const forgetAccount = useForgetAccount();
  const [displayName, setDisplayName] = useState('');
  const [typedUsername, setTypedUsername] = useState<string | null>(null);
  const [usernameSuffix] = useState(() => randomInt(100, 1000));
  const [city, setCity] = useState<CityOption | null>(null);
  const [acceptsTerms, setAcceptsTerms] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useBackButton(true, onBack);

  const signUp = useApiMutation('signUp', {
    meta: { showsOwnError: true },
    onSuccess: (user) => storeCurrentUser(queryClient, user),
    // With these refusals, the server has erased the account.
    onError: (error) =>
      hasErrorCode(error, 'under_age', 'suspended') && forgetAccount(error.message),
  });

  const username = typedUsername ?? suggestUsername(displayName, usernameSuffix);
  const fields = {
    birthDate,
    displayName,
    username,
    cityId: city?.id,
    timeZone: getTimeZone(),
    acceptsTerms,
  };
  const isUsernameTaken = hasErrorCode(signUp.error, 'username_taken');

  function getFieldError(name: keyof typeof fields): string | null {
    return isSubmitted ? getValidationMessage(signUpSchema.pick([name]), fields) : null;
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (city && signUpSchema.isValidSync(fields)) signUp.mutate({ ...fields, cityId: city.id });
  }

  const footer = (
    <>
      <ErrorText
        message={getFieldError('timeZone') ?? (isUsernameTaken ? null : signUp.error?.message)}
      />
      <Button label="Create account" isBusy={signUp.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title="Step 2 of 2" onBack={onBack} footer={footer}>
      <ScrollBody>
        <Text variant="title">About you</Text>
        <Text color="muted">Others see only your name, username and city.</Text>
        <TextField
          label="Name"
          value={displayName}
          onChangeText={setDisplayName}
          error={getFieldError('displayName')}
          autoComplete="given-name"
        />
        <TextField
          label="Username"
          value={username}
          onChangeText={setTypedUsername}
          error={
            isUsernameTaken && signUp.variables?.username === username
              ? signUp.error?.message
              : getFieldError('username')
          }
          autoCapitalize="none"
          autoCorrect={false}
        />
        <CityField
          city={city}
          isAdult={isAdultOn(birthDate, getServerTime())}
          error={getFieldError('cityId')}
          onChange={setCity}
        />
        <TermsCheckbox
          isAccepted={acceptsTerms}
          error={getFieldError('acceptsTerms')}
          onChange={setAcceptsTerms}
        />
      </ScrollBody>
    </Screen>
  );
}
