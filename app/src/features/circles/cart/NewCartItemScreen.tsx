import { cartNoteField, getValidationMessage, limits } from '@pov/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { memoize } from 'es-toolkit';
import { atom, useAtom, type PrimitiveAtom } from 'jotai';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useApi } from '../../../api/ApiContext';
import { describeError } from '../../../api/describeError';
import { invalidateResource } from '../../../api/queries';
import { useDevice } from '../../../device/DeviceContext';
import { useNavigation } from '../../../navigation/navigation';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { Icon } from '../../../ui/Icon';
import { InvalidFieldsHint } from '../../../ui/InvalidFieldsHint';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { PhotoFrame } from '../../photos/PhotoFrame';
import { toDataUri } from '../../photos/toDataUri';
import { usePickAndBlurPhoto } from '../../photos/usePickAndBlurPhoto';

interface PickedPhoto {
  /** The id of the cart item, which also identifies a repeat of the upload. */
  id: string;
  base64: string;
}

interface ItemDraft {
  photo: PickedPhoto | null;
  note: string;
}

const emptyDraft: ItemDraft = { photo: null, note: '' };

/** One atom per circle. It outlives the screen, so that closing it loses nothing. */
const getItemDraftAtom = memoize<(circleId: string) => PrimitiveAtom<ItemDraft>>(() =>
  atom(emptyDraft),
);

export function NewCartItemScreen({ circleId }: { circleId: string }) {
  const styles = useStyles();
  const api = useApi();
  const queryClient = useQueryClient();
  const { createId } = useDevice();
  const { goBack } = useNavigation();
  const [{ photo, note }, setDraft] = useAtom(getItemDraftAtom(circleId));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const noteError = getValidationMessage(cartNoteField, note);
  const pickPhoto = usePickAndBlurPhoto((base64) =>
    setDraft((draft) => ({ ...draft, photo: { id: createId(), base64 } })),
  );

  const adding = useMutation({
    async mutationFn({ id, base64 }: PickedPhoto) {
      const upload = await api.uploadPhoto(toByteArray(base64), { idempotencyKey: id });
      await api.addCartItem({ circleId, id, photoId: upload.id, note });
    },
    meta: { showsOwnError: true },
    onSuccess() {
      void invalidateResource(queryClient, 'cart', circleId);
      setDraft(emptyDraft);
    },
  });

  function addItem(): void {
    setIsSubmitted(true);
    if (photo && !noteError) adding.mutate(photo, { onSuccess: () => goBack() });
  }

  return (
    <Screen
      kind="modal"
      title="New cart item"
      footer={
        <>
          <ErrorText message={adding.error && describeError(adding.error)} />
          {isSubmitted && <InvalidFieldsHint fieldErrors={{ photo: !photo, note: noteError }} />}
          <Button label="Add to cart" isBusy={adding.isPending} onPress={addItem} />
        </>
      }
    >
      <ScrollBody>
        {photo ? (
          <>
            <PhotoFrame uri={toDataUri(photo.base64)} style={styles.photo} />
            <Button label="Change photo" variant="plain" isCompact onPress={pickPhoto} />
          </>
        ) : (
          <Touchable
            label="Add a photo"
            onPress={pickPhoto}
            style={[styles.photo, styles.emptySlot]}
          >
            <Icon source={ImagePlus} size={26} color="muted" />
            <Text color="muted">Add a photo</Text>
          </Touchable>
        )}
        <ErrorText message={isSubmitted && !photo ? 'Add a photo first.' : null} />
        <TextField
          label="Note (optional)"
          placeholder="What it is, the price, the shop"
          value={note}
          onChangeText={(text) => setDraft((draft) => ({ ...draft, note: text }))}
          characterLimit={limits.cartNoteLength}
          error={noteError}
        />
        <Text variant="caption" color="muted">
          Members see it once the photo is checked, and can use it in asks to this circle. It never
          leaves the circle.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { height: 290 },
  emptySlot: {
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
}));
