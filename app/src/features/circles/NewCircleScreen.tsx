import {
  circleNameField,
  errors,
  getValidationMessage,
  hasErrorCode,
  limits,
  type Profile,
} from '@pov/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useAtom } from 'jotai';
import { atomWithReset, RESET } from 'jotai/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { invalidateResource } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { InvalidFieldsHint } from '../../ui/InvalidFieldsHint';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { TouchableRow } from '../../ui/Touchable';
import { PersonSummary } from '../accounts/PersonRow';
import { FriendPicker } from './FriendPicker';

/** Outlives the screen, so that closing it loses nothing. */
const circleDraftAtom = atomWithReset({ name: '', inviteeIds: [] as string[] });

interface FriendCheckboxProps {
  friend: Profile;
  isChecked: boolean;
  onToggle: () => void;
}

function FriendCheckbox({ friend, isChecked, onToggle }: FriendCheckboxProps) {
  return (
    <TouchableRow role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <Row gap="md">
        <PersonSummary person={friend} detail={`@${friend.username}`} />
        <Icon
          source={isChecked ? CircleCheck : Circle}
          color={isChecked ? 'accent' : 'muted'}
          size={26}
        />
      </Row>
    </TouchableRow>
  );
}

export function NewCircleScreen() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { replaceScreen } = useNavigation();
  const [circleId] = useState(useDevice().createId);
  const [{ name, inviteeIds }, setDraft] = useAtom(circleDraftAtom);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = getValidationMessage(circleNameField, name);

  /** Skips someone who has stopped being a friend since they were picked. */
  async function inviteFriend(userId: string): Promise<void> {
    try {
      await api.inviteMember({ circleId, userId });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'invitee_not_friend')) throw error;
    }
  }

  // Each request is idempotent, so a second attempt completes whatever the first one left.
  const creation = useMutation({
    async mutationFn() {
      await api.createCircle({ id: circleId, name });
      await Promise.all(inviteeIds.map(inviteFriend));
    },
    onSuccess() {
      void invalidateResource(queryClient, 'circles');
      setDraft(RESET);
    },
  });

  function createCircle(): void {
    setIsSubmitted(true);
    if (nameError) return;
    creation.mutate(undefined, { onSuccess: () => replaceScreen({ name: 'circle', circleId }) });
  }

  function toggleInvitee(userId: string): void {
    const nextIds = xor(inviteeIds, [userId]);
    // The owner counts toward the limit.
    if (nextIds.length < limits.circleMembers) setDraft({ name, inviteeIds: nextIds });
    else showToast(errors.circle_full.message);
  }

  return (
    <Screen
      kind="modal"
      title="New circle"
      footer={
        <>
          {isSubmitted && <InvalidFieldsHint fieldErrors={{ name: nameError }} />}
          <Button label="Create circle" isBusy={creation.isPending} onPress={createCircle} />
        </>
      }
    >
      <FriendPicker
        header={
          <Column gap="lg">
            <TextField
              label="Circle name"
              placeholder="June wedding"
              value={name}
              onChangeText={(text) => setDraft({ name: text, inviteeIds })}
              characterLimit={limits.circleNameLength}
              error={isSubmitted ? nameError : null}
            />
            <Text variant="label">
              Invite friends{inviteeIds.length > 0 && ` · ${inviteeIds.length} picked`}
            </Text>
          </Column>
        }
        renderFriend={(friend) => (
          <FriendCheckbox
            friend={friend}
            isChecked={inviteeIds.includes(friend.id)}
            onToggle={() => toggleInvitee(friend.id)}
          />
        )}
      />
    </Screen>
  );
}
