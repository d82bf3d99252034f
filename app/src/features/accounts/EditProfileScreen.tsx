import { displayNameField, getValidationMessage, limits, type CityOption } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { atom, useAtom } from 'jotai';
import { useApiMutation } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { CityField } from './CityField';
import { storeCurrentUser, useCurrentUser } from './currentUser';

/** Unsaved changes outlast the screen, so that going back loses nothing. */
const changesAtom = atom<{ displayName?: string; city?: CityOption }>({});

export function EditProfileScreen() {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { goBack } = useNavigation();
  const [changes, setChanges] = useAtom(changesAtom);
  const { displayName = user.displayName, city = { id: user.cityId, label: user.city } } = changes;
  const nameError = getValidationMessage(displayNameField, displayName);
  const isChanged = displayName !== user.displayName || city.id !== user.cityId;

  const saving = useApiMutation('updateMe', {
    invalidates: city.id === user.cityId ? [] : ['feed'],
    onSuccess(savedUser) {
      storeCurrentUser(queryClient, savedUser);
      setChanges({});
      showToast('Saved.');
    },
  });

  return (
    <Screen
      title="Name and city"
      footer={
        <Button
          label="Save"
          disabled={!isChanged || nameError !== null}
          isBusy={saving.isPending}
          onPress={() => saving.mutate({ displayName, cityId: city.id }, { onSuccess: goBack })}
        />
      }
    >
      <ScrollBody>
        <TextField
          label="Name"
          autoCapitalize="words"
          value={displayName}
          onChangeText={(text) => setChanges((current) => ({ ...current, displayName: text }))}
          characterLimit={limits.displayNameLength}
          error={nameError}
        />
        <CityField
          city={city}
          onChange={(option) => setChanges((current) => ({ ...current, city: option }))}
        />
      </ScrollBody>
    </Screen>
  );
}
