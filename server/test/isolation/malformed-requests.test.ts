import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getRunParameters, malformValue } from './malformed-values.ts';
import { createRouteFixture } from './route-fixture.ts';
import { listValues, replaceValue, sendRequest } from './route-requests.ts';
import { sampledRoutes } from './route-samples.ts';

const RUNS_PER_VALUE = 5;

/** Lists the values of `request`, and the optional parameters that it omits. */
function listInputs(route, request) {
  const omittedParameters = ['query', 'body'].flatMap((part) =>
    Object.keys(route[part]?.shape ?? {})
      .filter((name) => request[part]?.[name] === undefined)
      .map((name) => ({ path: [part, name] })),
  );
  const isUrlPart = ({ path }) => path.length === 1 && ['params', 'query'].includes(path[0]);
  const isFormPart = ({ path }) => route.multipart && path.length === 1 && path[0] === 'body';
  return [...listValues(request).filter((input) => !isUrlPart(input) && !isFormPart(input)), ...omittedParameters];
}

async function createSample(route) {
  const fixture = await createRouteFixture();
  return { client: fixture.client, request: await route.buildRequest(fixture) };
}

/** A successful write changes the version, and can also end the state that the request needs. */
async function renewSample(route, sample, { code, version }) {
  if (code === 'status_conflict' || code === 'task_not_open') {
    return createSample(route);
  }
  const hasNewVersion = version && sample.request.body?.version;
  return hasNewVersion ? { ...sample, request: replaceValue(sample.request, ['body', 'version'], version) } : sample;
}

function malformOneInput(inputs) {
  const changes = inputs.map(({ path, value }) =>
    fc.record({ path: fc.constant(path), value: malformValue(path.at(-1), value) }),
  );
  return fc.oneof(...changes);
}

const routesWithInput = sampledRoutes.filter(
  (route) => route.params ?? route.query ?? route.body ?? route.rawContentType,
);

it.for(routesWithInput)('$operationId responds without a server error when one value is malformed', async (route) => {
  let sample = await createSample(route);
  const inputs = listInputs(route, sample.request);

  const property = fc.asyncProperty(malformOneInput(inputs), async ({ path, value }) => {
    const response = await sendRequest(sample.client, route, replaceValue(sample.request, path, value));
    expect(response.status).toBeLessThan(500);
    sample = await renewSample(route, sample, response.body);
  });

  const parameters = getRunParameters(RUNS_PER_VALUE * inputs.length, sampledRoutes.indexOf(route));
  await fc.assert(property, { ...parameters, unbiased: true, endOnFailure: true });
});
