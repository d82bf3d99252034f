import type { ChatSummary } from '@pov/contract';
import { useApiQuery } from '../../api/queries';

export function useChatSummary(circleId: string): ChatSummary | undefined {
  return useApiQuery('listChats', undefined).data?.items.find((chat) => chat.circleId === circleId);
}
