import { endpoints, hasErrorCode, type Endpoint, type Page } from '@pov/contract';
import { hashKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { memoize, sortBy } from 'es-toolkit';
import type { SchemaFieldDescription } from 'yup';
import { keepFirstPages } from '../pages';
import { buildQueryKey, getQueryResource } from '../queries';

export type DehydratedQuery = DehydratedState['queries'][number];

export const storedPageCount = 2;
/** Characters of JSON. At three bytes each, this stays below Android's 2 MB limit on one row. */
export const maxStoredLength = 600_000;

function listFieldNames(description: SchemaFieldDescription): string {
  if ('innerType' in description)
    return [description.innerType ?? []].flat().map(listFieldNames).join();
  if (!('fields' in description)) return description.type;
  return Object.entries(description.fields)
    .map(([name, field]) => `${name}(${listFieldNames(field)})`)
    .join();
}

/** Changes when a release changes the fields of this endpoint's response. */
export const getResponseSignature = memoize((endpointName: string): string | undefined => {
  const output = (endpoints as Record<string, Endpoint>)[endpointName]?.output;
  return typeof output === 'object' ? listFieldNames(output.describe()) : undefined;
});

function isGone({ state }: DehydratedQuery): boolean {
  return hasErrorCode(state.error, 'not_found');
}

function trimPages(data: InfiniteData<Page<{ id: string }>>, isItemGone: (id: string) => boolean) {
  const { pages, pageParams } = keepFirstPages(data, storedPageCount);
  return {
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => !isItemGone(id)),
    })),
  };
}

function getPriority({ queryKey }: DehydratedQuery): number {
  const resource = getQueryResource(queryKey);
  if (resource === 'me') return 0;
  return resource === 'feed' ? 1 : 2;
}

/** The user, the feeds and then the newest responses that fit, without what the server says is gone. */
export function selectStoredQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const goneHashes = new Set(queries.filter(isGone).map(({ queryHash }) => queryHash));
  const isAskGone = (askId: string) => goneHashes.has(hashKey(buildQueryKey('getAsk', { askId })));
  const storedQueries: DehydratedQuery[] = [];
  let totalLength = 0;

  for (const query of sortBy(queries, [getPriority, ({ state }) => -state.dataUpdatedAt])) {
    if (isGone(query)) continue;
    const { data } = query.state;
    const state: DehydratedQuery['state'] = {
      ...query.state,
      data:
        query.queryType === 'infinite'
          ? trimPages(data as InfiniteData<Page<{ id: string }>>, isAskGone)
          : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      // A restored response is refetched on first use, whatever the phone's clock says.
      isInvalidated: true,
    };
    totalLength += JSON.stringify({ ...query, state }).length + 1;
    if (totalLength > maxStoredLength) break;
    storedQueries.push({ ...query, state });
  }
  return storedQueries;
}
