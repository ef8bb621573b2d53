import { QueryClient } from '@tanstack/react-query';

import { subscribeToSession } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Nothing is cached between pages, so a form never opens on an old version of its record.
    queries: { gcTime: 0, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

subscribeToSession(() => queryClient.clear());
