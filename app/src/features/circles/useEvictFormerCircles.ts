import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '../../api/queries';

/** Evicts the cached queries of circles that the user is no longer in. Mounted once. */
export function useEvictFormerCircles(): void {
  const queryClient = useQueryClient();
  const circles = useApiQuery('listCircles', undefined).data?.items;

  useEffect(() => {
    if (!circles) return;
    queryClient.removeQueries({
      type: 'inactive',
      predicate({ queryKey: [, input] }) {
        const { circleId } = (input ?? {}) as { circleId?: string };
        return circleId !== undefined && !circles.some(({ id }) => id === circleId);
      },
    });
  }, [queryClient, circles]);
}
