import { QueryClient } from '@tanstack/react-query';

// Requests have their own timeout and retry. Results can hold personal data, so none outlives its screen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
