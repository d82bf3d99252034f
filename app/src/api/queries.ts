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

/** Refetches the queries that read `resource`: all of them, or those whose input holds `id`. */
export function invalidateResource(
  queryClient: QueryClient,
  resource: Resource,
  id?: string | null,
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      getQueryResource(queryKey) === resource &&
      (!id || Object.values(queryKey[1] as object).includes(id)),
  });
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options?: Partial<UseQueryOptions<Output<Name>>>,
) {
  const api = useApi();
  return useQuery<Output<Name>>({
    queryKey: buildQueryKey(name, input),
    queryFn: ({ client, queryKey }) =>
      api[name](input).catch((error: unknown) => {
        // A failed refetch must not bring back cached data that the server has said is gone.
        const previousError = client.getQueryState(queryKey)?.error;
        throw hasErrorCode(previousError, 'not_found') ? previousError : error;
      }),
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
    queryFn: ({ pageParam }) => api[name]({ ...input, cursor: pageParam ?? undefined }),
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
