import { routes } from '../../src/routes.ts';
import { ADMINISTRATOR_SAMPLES } from './admin-route-samples.ts';
import * as userSamples from './user-route-samples.ts';

/**
 * A sample takes a route fixture and returns a request that its `actor` may send: `{ params, query, body, file }`.
 * The audience says who else may send it. It is stated here, so that a wrong `access` of a route fails a test.
 */
const SAMPLES_BY_AUDIENCE = {
  public: userSamples.PUBLIC_SAMPLES,
  // Every signed-in user, who reads or creates their own data.
  account: userSamples.ACCOUNT_SAMPLES,
  // Every signed-in user, who gets the documents that they read.
  readerList: userSamples.READER_LIST_SAMPLES,
  reader: userSamples.READER_SAMPLES,
  // Only the writer, assignee, participant or owner of the record.
  restricted: userSamples.RESTRICTED_SAMPLES,
  administrator: ADMINISTRATOR_SAMPLES,
};

function addSample(route) {
  const entry = Object.entries(SAMPLES_BY_AUDIENCE).find(([, samples]) => route.operationId in samples);
  if (!entry) {
    throw new Error(`route ${route.operationId} needs a sample request in test/isolation/`);
  }
  const [audience, samples] = entry;
  return { ...route, audience, buildRequest: samples[route.operationId] };
}

/** Every route of the server. One without a sample fails all isolation tests. */
export const sampledRoutes = routes.map(addSample);
