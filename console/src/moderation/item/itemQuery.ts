import { resolvePhotoUrl, type ApiClient } from '@pov/contract';
import { queryOptions, type QueryClient } from '@tanstack/react-query';

const preloadStaleMs = 30_000;

export function getFullPhotoUrl(photoUrl: string): string {
  return resolvePhotoUrl(location.origin, photoUrl, 'full');
}

export function buildItemQuery(api: ApiClient, itemId: string) {
  return queryOptions({
    queryKey: ['item', itemId],
    queryFn: () => api.getModerationItem({ itemId }),
  });
}

/** Puts the item in the query cache and its photos in the browser's. */
export async function preloadItem(
  queryClient: QueryClient,
  api: ApiClient,
  itemId: string,
): Promise<void> {
  const query = buildItemQuery(api, itemId);
  await queryClient.prefetchQuery({ ...query, staleTime: preloadStaleMs });
  const evidence = queryClient.getQueryData(query.queryKey)?.evidence ?? [];
  for (const photoUrl of evidence.flatMap(({ photoUrls }) => photoUrls)) {
    new Image().src = getFullPhotoUrl(photoUrl);
  }
}
