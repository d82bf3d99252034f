import { getValidationMessage, usernameField } from '@pov/contract';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/describeError';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useAddFriend } from './friendMutations';

export function AddByUsername() {
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState('');
  const [validationMessage, setValidationMessage] = useState<string | null>(null);
  const { addFriend, addition } = useAddFriend({ showsOwnError: true, onAdded: () => setText('') });

  function changeText(newText: string): void {
    setText(newText);
    setValidationMessage(null);
    if (addition.isError) addition.reset();
  }

  function submitUsername(): void {
    const message = getValidationMessage(usernameField, text);
    setValidationMessage(message);
    if (!message) addFriend(usernameField.cast(text));
  }

  return (
    <TextField
      label="Add by username"
      placeholder="@username"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={submitUsername}
      error={validationMessage ?? (addition.error && describeError(addition.error))}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="send"
      action={
        hasLargeText ? (
          <IconButton
            icon={UserRoundPlus}
            color="accent"
            label="Add"
            disabled={addition.isPending}
            onPress={submitUsername}
          />
        ) : (
          <Button
            isCompact
            label="Add"
            isBusy={addition.isPending}
            onPress={submitUsername}
            style={styles.button}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ button: { margin: spacing.xs } });
