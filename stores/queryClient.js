import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { reportError } from '../libs/errors/reportError.js';

// Reads are local: they never wait for a network, and stay fresh until a write says otherwise.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, { queryKey }) => reportError(error, `Reading ${queryKey[0]}`)
  }),
  mutationCache: new MutationCache({ onError: (error) => reportError(error, 'A command') }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
      refetchOnWindowFocus: false
    },
    mutations: { networkMode: 'always', gcTime: 0 }
  }
});
