import { QueryClient } from '@tanstack/react-query';

// Reads are local: they never wait for a network, and stay fresh until a write says otherwise.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
      refetchOnWindowFocus: false
    }
  }
});
