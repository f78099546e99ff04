import { QueryClient } from '@tanstack/react-query';

/** Requests always run and fail fast when offline, so a screen can say so and offer a retry. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
