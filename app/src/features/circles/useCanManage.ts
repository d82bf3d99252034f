import { useApiQuery } from '../../api/queries';
import { useCurrentUserId } from '../accounts/currentUser';

/** A poll or a cart item is managed by its author and by the circle's owner. */
export function useCanManage(content: { circleId: string; author: { id: string } }) {
  const { circleId, author } = content;
  const circle = useApiQuery('getCircle', { circleId }, { refetchOnMount: false }).data;
  const isOwn = useCurrentUserId() === author.id;
  return { isOwn, canManage: isOwn || circle?.role === 'owner' };
}
