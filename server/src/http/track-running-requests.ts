import type { Route } from './define-route.ts';

/** A handler keeps running after its client disconnects, so a closed HTTP server can still have running handlers. */
export function trackRunningRequests(routes: Route[]) {
  const runningRequests = new Set<Promise<void>>();

  const trackedRoutes = routes.map<Route>((route) => ({
    ...route,
    handleRequest(...parameters) {
      const runningRequest = route.handleRequest(...parameters).finally(() => runningRequests.delete(runningRequest));
      runningRequests.add(runningRequest);
      return runningRequest;
    },
  }));

  return { trackedRoutes, waitForRunningRequests: () => Promise.allSettled(runningRequests) };
}
