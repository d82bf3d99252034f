import type { ApiClient, ModerationItem } from '@pov/contract';
import { v4 as createUuid } from 'uuid';
import { useConnection } from '../connection';
import { describeActionOnUser } from '../labels';
import type { Justification } from '../ui/ReasonDialog';
import { useModerationMutation } from '../useModerationMutation';

export interface Decision extends Partial<Justification> {
  item: ModerationItem;
  action: 'approve' | 'dismiss' | 'uphold' | 'suspend';
}

async function sendDecision(
  api: ApiClient,
  { item, action, ...justification }: Decision,
): Promise<void> {
  if (action === 'approve') return api.reviewPhoto({ photoId: item.id, action });
  if (item.targetType !== 'photo')
    return api.decideCase({ caseId: item.id, action, ...justification });

  await api.reviewPhoto({ photoId: item.id, action: 'remove', ...justification });
  if (action === 'suspend' && item.author) {
    await api.changeSuspension({
      id: createUuid(),
      userId: item.author.id,
      action,
      ...justification,
    });
  }
}

export function useDecision(onError?: (error: Error, decision: Decision) => void) {
  const { api } = useConnection();
  return useModerationMutation<Decision>({
    sendRequest: (decision) => sendDecision(api, decision),
    describeRequest: ({ item, action }) =>
      describeActionOnUser({ action, targetType: item.targetType }, item.author),
    onError,
  });
}
