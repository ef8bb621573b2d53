import { QueryClient } from '@tanstack/react-query';

import { subscribeToSession } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

subscribeToSession(() => queryClient.clear());
