import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useDatabase } from '../contexts/DatabaseContext';
import type { Database } from '../db/database';
import { FIRST_PAGE, getNextPage, type Page } from '../db/page';

/** The prefix of the key of every query that reads the log. */
export const LOG_QUERY_KEY = 'log';

interface LogQueryOptions {
  /** Keeps the previous key's data on screen until the new key has loaded. */
  keepsPreviousData?: boolean;
}

/** A covered screen does not refetch after a write; it does when it regains focus. */
function useQueryOptions(
  key: unknown[],
  { keepsPreviousData = false }: LogQueryOptions,
) {
  const isFocused = useIsFocused();
  return {
    queryKey: [LOG_QUERY_KEY, ...key],
    enabled: isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** `key` must hold every value that `read` depends on. */
export function useLogQuery<Data>(
  key: unknown[],
  read: (database: Database) => Promise<Data>,
  options: LogQueryOptions = {},
) {
  const database = useDatabase();
  return useQuery<Data>({
    ...useQueryOptions(key, options),
    queryFn: () => read(database),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

export function usePagedLogQuery<Item>(
  key: unknown[],
  readPage: (database: Database, page: Page) => Promise<Item[]>,
  options: LogQueryOptions = {},
) {
  const database = useDatabase();
  return useInfiniteQuery<Item[], Error, Item[], unknown[], Page>({
    ...useQueryOptions(key, options),
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (items, _pages, page) => getNextPage(page, items.length),
    select: flattenPages,
  });
}

/** Invalidates every log query after `write` succeeds. */
export function useLogMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Promise<Result>,
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSuccess: () => {
      // Not awaited: the caller navigates without waiting for the refetch.
      queryClient.invalidateQueries({ queryKey: [LOG_QUERY_KEY] });
    },
  });
}
