import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

const UNUSED_DATA_LIFETIME_MS = 30_000;

/** The data is local: it changes only through mutations, and needs no network. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: UNUSED_DATA_LIFETIME_MS,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: UNUSED_DATA_LIFETIME_MS },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
