import { expect, it, vi } from 'vitest';

import { trackRunningRequests } from './track-running-requests.ts';

it('waits for a handler that is still running', async () => {
  const recordCompletion = vi.fn();
  const route = { handleRequest: () => new Promise(setImmediate).then(recordCompletion) };
  const { trackedRoutes, waitForRunningRequests } = trackRunningRequests([route]);
  void trackedRoutes[0].handleRequest();

  await waitForRunningRequests();

  expect(recordCompletion).toHaveBeenCalled();
});
