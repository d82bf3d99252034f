import { voteLabels, type Ask, type Choice } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../../ui/Button';
import { layoutStyles, Row } from '../../ui/layout';
import { storeTally, storeVote } from '../asks/askCache';

export function VoteButtons({ ask }: { ask: Ask }) {
  const queryClient = useQueryClient();
  const [voteId] = useState(useDevice().createId);
  const voting = useApiMutation('castVote', {
    invalidates: ['me', 'points'],
    onSuccess({ vote, split }) {
      storeTally(queryClient, split);
      storeVote(queryClient, vote);
    },
  });

  function buildButtonProps(choice: Choice) {
    return {
      disabled: voting.isPending,
      isBusy: voting.isPending && voting.variables.choice === choice,
      onPress: () => voting.mutate({ id: voteId, askId: ask.id, choice }),
      style: layoutStyles.fill,
    };
  }

  return ask.kind === 'single' ? (
    <Row gap="sm">
      <Button variant="secondary" icon={X} label={voteLabels.no} {...buildButtonProps('no')} />
      <Button icon={Heart} label={voteLabels.yes} {...buildButtonProps('yes')} />
    </Row>
  ) : (
    <Row gap="sm">
      <Button icon={Heart} label="Love A" {...buildButtonProps('a')} />
      <Button icon={Heart} label="Love B" {...buildButtonProps('b')} />
    </Row>
  );
}
