import {
  endpoints,
  errors,
  getValidationMessage,
  hasErrorCode,
  limits,
  type CityOption,
} from '@pov/contract';
import { randomInt } from 'es-toolkit';
import { atom, useAtom } from 'jotai';
import { useState } from 'react';
import { useServerConnection } from '../../api/ApiContext';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { InvalidFieldsHint } from '../../ui/InvalidFieldsHint';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useBackButton } from '../../ui/useBackButton';
import { CityField } from './CityField';
import { computeAge } from './computeAge';
import { suggestUsername } from './suggestUsername';
import { TermsCheckbox } from './TermsCheckbox';
import { useSignUp } from './useSignUp';

const signUpSchema = endpoints.signUp.input.omit(['timeZone']);

// These outlive this step, so that going back to the birth date loses nothing.
const displayNameAtom = atom('');
const typedUsernameAtom = atom<string | null>(null);
const cityAtom = atom<CityOption | null>(null);

export function ProfileStep({ birthDate, onBack }: { birthDate: string; onBack: () => void }) {
  const { getServerTime } = useServerConnection();
  const [displayName, setDisplayName] = useAtom(displayNameAtom);
  const [typedUsername, setTypedUsername] = useAtom(typedUsernameAtom);
  const [city, setCity] = useAtom(cityAtom);
  const [usernameSuffix, setUsernameSuffix] = useState(() => randomInt(100, 1000));
  const [acceptsTerms, setAcceptsTerms] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const signUp = useSignUp();
  useBackButton(true, onBack);

  const username = typedUsername ?? suggestUsername(displayName, usernameSuffix);
  const fields = { birthDate, displayName, username, cityId: city?.id, acceptsTerms };
  const isUsernameTaken = hasErrorCode(signUp.error, 'username_taken');

  function getFieldError(name: keyof typeof fields): string | null {
    return isSubmitted ? getValidationMessage(signUpSchema.pick([name]), fields) : null;
  }

  function getUsernameError(): string | null {
    const takenMessage = errors.username_taken.message;
    if (isUsernameTaken && signUp.variables?.username === username) return takenMessage;
    if (isUsernameTaken && typedUsername === null)
      return 'Our suggestion was taken. How about this one?';
    return getFieldError('username');
  }

  function replaceTakenSuggestion(error: Error): void {
    if (hasErrorCode(error, 'username_taken')) setUsernameSuffix(randomInt(100_000, 1_000_000));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!city || !signUpSchema.isValidSync(fields)) return;
    signUp.mutate({ ...fields, cityId: city.id }, { onError: replaceTakenSuggestion });
  }

  const footer = (
    <>
      <ErrorText message={isUsernameTaken ? null : signUp.error?.message} />
      <InvalidFieldsHint
        fieldErrors={{
          name: getFieldError('displayName'),
          username: getUsernameError(),
          city: getFieldError('cityId'),
          terms: getFieldError('acceptsTerms'),
        }}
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
          error={getUsernameError()}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <CityField
          city={city}
          isAdult={computeAge(birthDate, getServerTime()) >= limits.adultAge}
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
