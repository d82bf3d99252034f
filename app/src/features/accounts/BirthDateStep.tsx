import {
  birthDateField,
  errors,
  getValidationMessage,
  limits,
  normalizeDigits,
} from '@pov/contract';
import { atom, useAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServerConnection } from '../../api/ApiContext';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { useShowConfirmation } from '../../ui/dialogs';
import { ErrorText } from '../../ui/ErrorText';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { computeAge } from './computeAge';
import { useSignOut } from './useSignOut';

const dateFields = [
  {
    name: 'day',
    label: 'Day',
    placeholder: 'DD',
    autoComplete: 'birthdate-day',
    textContentType: 'birthdateDay',
  },
  {
    name: 'month',
    label: 'Month',
    placeholder: 'MM',
    autoComplete: 'birthdate-month',
    textContentType: 'birthdateMonth',
  },
  {
    name: 'year',
    label: 'Year',
    placeholder: 'YYYY',
    autoComplete: 'birthdate-year',
    textContentType: 'birthdateYear',
  },
] as const;

const longDateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Outlives this step, so that coming back from the next one loses nothing. */
const datePartsAtom = atom({ day: '', month: '', year: '' });

function getRangeError(birthDate: string, nowMs: number): string | null {
  const age = computeAge(birthDate, nowMs);
  return age < 0 || age > limits.maximumAge ? errors.invalid_birth_date.message : null;
}

/** Says nothing of an age limit, so that it suggests no answer. */
export function BirthDateStep({ onConfirm }: { onConfirm: (birthDate: string) => void }) {
  const showConfirmation = useShowConfirmation();
  const confirmSignOut = useSignOut();
  const { getServerTime } = useServerConnection();
  const hasLargeText = useHasLargeText();
  const [parts, setParts] = useAtom(datePartsAtom);
  const [error, setError] = useState<string | null>(null);

  function submitDate(): void {
    const typedParts = [parts.year, parts.month, parts.day].map((part) =>
      normalizeDigits(part).trim(),
    );
    const birthDate = typedParts.map((part) => part.padStart(2, '0')).join('-');
    const isComplete = typedParts.every(Boolean) && typedParts[0]?.length === 4;
    const message = isComplete
      ? (getValidationMessage(birthDateField, birthDate) ??
        getRangeError(birthDate, getServerTime()))
      : 'Enter the day, the month and all four digits of the year.';
    setError(message);
    if (message) return;
    showConfirmation({
      title: longDateFormat.format(new Date(birthDate)),
      message: "Is this your birth date? You can't change it later.",
      confirmLabel: "Yes, that's right",
      cancelLabel: 'Change it',
      onConfirm: () => onConfirm(birthDate),
    });
  }

  return (
    <Screen
      title="Step 1 of 2"
      onBack={confirmSignOut}
      footer={
        <>
          <ErrorText message={error} />
          <Button label="Continue" onPress={submitDate} />
        </>
      }
    >
      <ScrollBody>
        <Text variant="title">When were you born?</Text>
        <Text color="muted">Nobody else sees your birth date.</Text>
        <Row wraps={hasLargeText} gap="sm">
          {dateFields.map(({ name, ...field }) => (
            <Column
              key={name}
              style={hasLargeText && name === 'year' ? styles.fullWidth : layoutStyles.fill}
            >
              <TextField
                {...field}
                value={parts[name]}
                onChangeText={(text) => setParts((current) => ({ ...current, [name]: text }))}
                inputMode="numeric"
                maxLength={field.placeholder.length}
              />
            </Column>
          ))}
        </Row>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
