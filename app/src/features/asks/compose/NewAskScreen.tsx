import { limits, questionField } from '@pov/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { useAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useApi } from '../../../api/ApiContext';
import { useDevice } from '../../../device/DeviceContext';
import { useNavigation } from '../../../navigation/navigation';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { getValidationMessage } from '../../../ui/getValidationMessage';
import { Icon } from '../../../ui/Icon';
import { layoutStyles, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCurrentUser } from '../../accounts/currentUser';
import { PhotoFrame } from '../../photos/PhotoFrame';
import { usePhotoPicker } from '../../photos/usePhotoPicker';
import { storeAsk } from '../askCache';
import { AudienceField, getDefaultAudience } from './AudienceField';
import { draftAtom, type Draft } from './draft';
import { DurationField } from './DurationField';

export function NewAskScreen() {
  const styles = useStyles();
  const api = useApi();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const { replaceScreen } = useNavigation();
  const [id] = useState(useDevice().createId);
  const [draft, setDraft] = useAtom(draftAtom);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const updateDraft = (changes: Partial<Draft>) =>
    setDraft((current) => ({ ...current, ...changes }));
  const pickPhoto = usePhotoPicker({
    onPicked: ({ base64 }) => updateDraft({ photos: [...draft.photos, base64] }),
  }).showSourceMenu;
  const { photos, question, duration, circleId } = draft;
  const audience = draft.audience ?? getDefaultAudience(user);
  const questionError = getValidationMessage(questionField, question);

  const posting = useMutation({
    async mutationFn() {
      const [photoA, photoB] = await Promise.all(
        photos.map((photo) => api.uploadPhoto(toByteArray(photo))),
      );
      return api.createAsk({
        id,
        question,
        duration,
        audience,
        circleId,
        photoAId: photoA?.id ?? '',
        photoBId: photoB?.id,
      });
    },
    onSuccess(ask) {
      storeAsk(queryClient, ask);
      setDraft(RESET);
      replaceScreen({ name: 'ask', askId: ask.id });
    },
  });

  function postAsk(): void {
    setIsSubmitted(true);
    if (photos.length > 0 && !questionError) posting.mutate();
  }

  const addLabel = photos.length === 0 ? 'Add a photo' : 'Add photo B';
  return (
    <Screen
      kind="modal"
      title="New ask"
      footer={<Button label="Post ask" isBusy={posting.isPending} onPress={postAsk} />}
    >
      <ScrollBody>
        <Row gap="sm" style={styles.photos}>
          {photos.map((photo, index) => (
            <PhotoFrame
              key={index}
              uri={`data:image/jpeg;base64,${photo}`}
              style={layoutStyles.fill}
            />
          ))}
          {photos.length < 2 && (
            <Touchable label={addLabel} onPress={pickPhoto} style={styles.addPhoto}>
              <Icon source={ImagePlus} size={26} color="muted" />
              <Text variant="caption" color="muted">
                {addLabel}
              </Text>
            </Touchable>
          )}
        </Row>
        <ErrorText message={isSubmitted && photos.length === 0 ? 'Add a photo first.' : null} />
        <TextField
          hidesLabel
          label="Your question"
          placeholder="Should I…?"
          value={question}
          onChangeText={(text) => updateDraft({ question: text })}
          characterLimit={limits.questionLength}
          error={isSubmitted ? questionError : null}
        />
        <DurationField value={duration} onChange={(value) => updateDraft({ duration: value })} />
        <AudienceField value={{ audience, circleId }} onChange={updateDraft} />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  photos: { height: 290, alignItems: 'stretch' },
  addPhoto: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.photo,
  },
}));
