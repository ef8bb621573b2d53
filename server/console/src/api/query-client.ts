import { QueryClient } from '@tanstack/react-query';

import { subscribeToUserId } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

subscribeToUserId(() => queryClient.clear());
