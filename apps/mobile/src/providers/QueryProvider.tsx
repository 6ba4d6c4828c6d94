import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { Database } from '@/database/database';
import { invalidateLocalQueries } from '@/hooks/common/useLocalQuery';

// Local reads work offline and the services own their retries, so react-query never pauses or retries.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

/** Owns a cache that ends with it, so nothing that one account read is left for the next. */
export function QueryProvider({
  database,
  children,
}: {
  database?: Database;
  children: ReactNode;
}) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  useEffect(
    () => database?.subscribe((tableNames) => void invalidateLocalQueries(queryClient, tableNames)),
    [database, queryClient],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
