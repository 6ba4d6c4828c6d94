import {
  useQuery,
  type Query,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Queryable } from '@/database/database';

import { useAccount } from './useAccount';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

interface LocalQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'queryKey' | 'enabled' | 'placeholderData' | 'gcTime'
> {
  /** The query runs again after every committed write to one of these tables. */
  tables: Table[];
  /** Returns `null`, never `undefined`, for a missing row. */
  read: (database: Queryable) => Promise<Data>;
}

/** Reads the account's SQLite database and stays current as it changes. */
export function useLocalQuery<Data>({ tables, read, ...options }: LocalQueryOptions<Data>) {
  const { database } = useAccount();
  return useQuery({
    ...options,
    queryFn: () => read(database),
    staleTime: Infinity,
    meta: { tableNames: tables.map(getTableName) },
  });
}

export async function invalidateLocalQueries(
  queryClient: QueryClient,
  changedTableNames: ReadonlySet<string>,
): Promise<void> {
  const predicate = (query: Query) =>
    query.meta?.tableNames?.some((name) => changedTableNames.has(name)) ?? false;
  // Invalidation alone would reuse a first read that started before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
