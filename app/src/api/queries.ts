import {
  endpoints,
  hasErrorCode,
  type Endpoint,
  type EndpointName,
  type Input,
  type Output,
  type Page,
  type Resource,
} from '@pov/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';

type PagedEndpointName = {
  [Name in EndpointName]: Output<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

type PagedQueryOptions<Data> = UseInfiniteQueryOptions<
  Data,
  Error,
  InfiniteData<Data>,
  QueryKey,
  string | undefined
>;

export function buildQueryKey<Name extends EndpointName>(
  name: Name,
  input?: Input<Name>,
): QueryKey {
  return [name, input ?? {}];
}

export function getQueryResource([name]: QueryKey): Resource | undefined {
  return (endpoints as Record<string, Endpoint>)[String(name)]?.resource;
}

/** A first fetch may predate the change too. Invalidating alone would not restart it. */
export async function refetchQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) =>
      getQueryResource(query.queryKey) !== undefined &&
      query.state.data === undefined &&
      predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
}

/** Refetches the queries that read `resource`: all of them, or those whose input holds `id`. */
export function invalidateResource(
  queryClient: QueryClient,
  resource: Resource,
  id?: string | null,
): Promise<void> {
  return refetchQueries(
    queryClient,
    ({ queryKey }) =>
      getQueryResource(queryKey) === resource &&
      (!id || Object.values(queryKey[1] as object).includes(id)),
  );
}

/** Keeps an earlier `not_found`, so that a failed refetch cannot bring back data that is gone. */
function throwQueryError(
  query: { client: QueryClient; queryKey: QueryKey },
  error: unknown,
): never {
  const previousError = query.client.getQueryState(query.queryKey)?.error;
  throw hasErrorCode(previousError, 'not_found') ? previousError : error;
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options?: Partial<UseQueryOptions<Output<Name>>>,
) {
  const api = useApi();
  return useQuery<Output<Name>>({
    queryKey: buildQueryKey(name, input),
    queryFn: (context) => api[name](input).catch((error) => throwQueryError(context, error)),
    ...options,
  });
}

/** For an endpoint that takes a `cursor` and gives `{ items, cursor }`. */
export function useApiPages<Name extends PagedEndpointName>(
  name: Name,
  input: Input<Name>,
  options?: Partial<PagedQueryOptions<Output<Name>>>,
) {
  const api = useApi();
  const queryOptions: PagedQueryOptions<Output<Name>> = {
    queryKey: buildQueryKey(name, input),
    // The first page's cursor comes back from the stored cache as null.
    queryFn: (context) =>
      api[name]({ ...input, cursor: context.pageParam ?? undefined }).catch((error) =>
        throwQueryError(context, error),
      ),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as Page<unknown>).cursor,
    ...options,
  };
  return useInfiniteQuery(queryOptions);
}

interface ApiMutationOptions<Name extends EndpointName> extends UseMutationOptions<
  Output<Name>,
  Error,
  Input<Name>
> {
  /** Refetched after a success, so that the change shows even while the socket is down. */
  invalidates?: Resource[];
}

export function useApiMutation<Name extends EndpointName>(
  name: Name,
  { invalidates = [], onSuccess, ...options }: ApiMutationOptions<Name> = {},
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation<Output<Name>, Error, Input<Name>>({
    mutationFn: (input) => api[name](input),
    onSuccess(...parameters) {
      for (const resource of invalidates) void invalidateResource(queryClient, resource);
      return onSuccess?.(...parameters);
    },
    ...options,
  });
}
