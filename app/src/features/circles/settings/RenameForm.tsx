import { circleNameField, getValidationMessage, limits, type Circle } from '@pov/contract';
import { useState } from 'react';
import { useApiMutation } from '../../../api/queries';
import { Button } from '../../../ui/Button';
import { useSheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';

export function RenameForm({ circle }: { circle: Circle }) {
  const { closeSheet } = useSheet();
  const [name, setName] = useState(circle.name);
  const renaming = useApiMutation('renameCircle', { invalidates: ['circles'] });
  const error = getValidationMessage(circleNameField, name);
  return (
    <>
      <TextField
        autoFocus
        label="Circle name"
        value={name}
        onChangeText={setName}
        characterLimit={limits.circleNameLength}
        error={error}
      />
      <Button
        label="Save"
        disabled={error !== null}
        isBusy={renaming.isPending}
        onPress={() => renaming.mutate({ circleId: circle.id, name }, { onSuccess: closeSheet })}
      />
    </>
  );
}
