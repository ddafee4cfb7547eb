import type { Reply } from '@aprumo/domain/api/types';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../services/api/api-client';
import type { AnyInput, CallInput, ReadName } from '../services/api/call-input';
import { savedQueryPersister } from '../services/saved-queries';
import { useSession } from '../services/session';
import { useApi } from './use-api';

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps the reply on the phone, to be read offline after a restart. */
  saved?: boolean;
  /** Shows the last input's reply while the next one loads. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

type Behaviour = Omit<ReadOptions, 'saved' | 'keepPrevious'>;

function behaviour({ saved, keepPrevious, ...rest }: ReadOptions): Behaviour {
  return {
    ...rest,
    ...(saved && { persister: savedQueryPersister }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** A read as React Query's options, for `useQueries` and prefetching. */
export function apiQuery<Name extends ReadName>(
  api: ApiClient,
  name: Name,
  input: CallInput<Name>,
  options: ReadOptions = {},
): UseQueryOptions<Reply<Name>> {
  return {
    queryKey: [name, input],
    queryFn: ({ signal }) => api.call(name, input, { signal }),
    ...behaviour(options),
  };
}

/** Signing out empties the cache, which by itself redraws nothing. */
function useRedrawOnSignOut(): void {
  useSession(({ token }) => token);
}

export function useApiQuery<Name extends ReadName>(
  name: Name,
  input: CallInput<Name>,
  options?: ReadOptions,
): UseQueryResult<Reply<Name>> {
  useRedrawOnSignOut();
  return useQuery(apiQuery(useApi(), name, input, options));
}

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

type ItemOf<Name extends ReadName> =
  Reply<Name> extends Page<infer Item> ? Item : never;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** The props that make a `PagedList` page and refresh. */
  paging: {
    hasMore: boolean;
    loadingMore: boolean;
    onLoadMore: () => unknown;
    onRefresh: () => unknown;
  };
};

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** A list that takes `?cursor`. Its `data` is the items of all loaded pages. */
export function usePagedQuery<Name extends ReadName>(
  name: Name,
  input: CallInput<Name>,
  options: ReadOptions = {},
): PagedQuery<ItemOf<Name>> {
  const api = useApi();
  useRedrawOnSignOut();
  const result = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...(input as AnyInput).query, cursor };
      const page = await api.call(name, { ...input, query }, { signal });
      return page as Page<ItemOf<Name>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems<ItemOf<Name>>,
    ...behaviour(options),
  });

  const paging = {
    hasMore: result.hasNextPage,
    loadingMore: result.isFetchingNextPage,
    onLoadMore: (): unknown => result.fetchNextPage(),
    onRefresh: (): unknown => result.refetch(),
  };
  return { ...result, paging };
}
