import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';

import { queryRows } from '../../src/database/connection.ts';
import { Session } from '../../src/models/session.ts';
import { createAnonymousClient, createClient } from '../client.ts';
import { createUser } from '../factories.ts';
import { createRouteFixture } from './route-fixture.ts';
import { listValues, replaceValue, sendRequest } from './route-requests.ts';
import { sampledRoutes } from './route-samples.ts';

/** The row count and the newest writing transaction of each table, which any committed write changes. */
function readTableVersions() {
  return queryRows(
    `SELECT tablename, query_to_xml(
       format('SELECT count(*), max(xmin::text::bigint) FROM %I', tablename), false, true, '')::text AS version
     FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
}

async function sendExpectingNoWrite(client, route, request) {
  const versionsBefore = await readTableVersions();
  const response = await sendRequest(client, route, request);
  expect(await readTableVersions()).toEqual(versionsBefore);
  return response;
}

function isRefusal({ status, body }) {
  // A bulk action responds 200 with one result per document.
  return body.results ? body.results.every(({ ok }) => !ok) : [403, 404, 422].includes(status);
}

function expectRefusal(response) {
  expect(isRefusal(response), `${response.status} ${response.text}`).toBe(true);
}

/** A refusal may repeat the values of its request. */
function expectNoSecret(response, request, secrets) {
  const allowedText = isRefusal(response) ? JSON.stringify(request) : '';
  const responseText = response.text ?? String(response.body);
  expect(response.status).toBeLessThan(500);
  expect(secrets.filter((secret) => responseText.includes(secret) && !allowedText.includes(secret))).toEqual([]);
}

function listRecordIds(request) {
  return listValues(request).filter(({ value }) => z.uuid().safeParse(value).success);
}

/** By default the user is an administrator with the roles of the fixture's actor. */
async function signInNewUser({ environment, actor }, overrides) {
  const user = await createUser(environment, { roles: actor.roles, isAdministrator: true, ...overrides });
  return { user, client: await createClient(user) };
}

/** Another environment with the same role keys and type keys. */
let otherFixture;

beforeAll(async () => {
  otherFixture = await createRouteFixture();
});

describe.each(sampledRoutes)('$operationId', (route) => {
  const hasAudience = (...audiences) => audiences.includes(route.audience);
  let fixture;
  let request;

  async function expectIsolation(client, foreignRequest, secrets) {
    const response = await sendExpectingNoWrite(client, route, foreignRequest);
    expectNoSecret(response, foreignRequest, secrets);
    if (!hasAudience('readerList')) {
      expectRefusal(response);
    }
  }

  beforeAll(async () => {
    fixture = await createRouteFixture();
    request = await route.buildRequest(fixture);
  });

  if (!hasAudience('public')) {
    it('responds 401 without a token', async () => {
      expect((await sendRequest(createAnonymousClient(), route, request)).status).toBe(401);
    });

    it('responds 401 to an expired token', async () => {
      const { user, client } = await signInNewUser(fixture);
      await Session.update({ accessExpiresAt: new Date(0) }, { where: { userId: user.id } });

      expect((await sendRequest(client, route, request)).status).toBe(401);
    });

    it('refuses a disabled account', async () => {
      const { client } = await signInNewUser(fixture, { active: false });

      expect((await sendRequest(client, route, request)).body.code).toBe('account_disabled');
    });

    it('gives nothing to an administrator of another environment', async () => {
      const { client } = await signInNewUser(otherFixture);

      if (listRecordIds(request).length > 0) {
        await expectIsolation(client, request, fixture.environmentSecrets);
      } else {
        expectNoSecret(await sendRequest(client, route, request), request, fixture.environmentSecrets);
      }
    });

    it('refuses a record of another environment in place of any one id', async () => {
      for (const { path, value } of listRecordIds(await route.buildRequest(otherFixture))) {
        await expectIsolation(fixture.client, replaceValue(request, path, value), otherFixture.environmentSecrets);
      }
    });
  }

  if (hasAudience('account', 'readerList')) {
    it('returns no content to an administrator without access', async () => {
      const { client } = await signInNewUser(fixture, { roles: [] });

      expectNoSecret(await sendRequest(client, route, request), request, fixture.contentSecrets);
    });
  }

  if (hasAudience('reader', 'restricted')) {
    it('refuses an administrator without access', async () => {
      const { client } = await signInNewUser(fixture, { roles: [] });

      await expectIsolation(client, request, fixture.contentSecrets);
    });
  }

  if (hasAudience('restricted')) {
    it('refuses a reader without write access', async () => {
      expectRefusal(await sendExpectingNoWrite(await createClient(fixture.director), route, request));
    });
  }

  if (hasAudience('administrator') || route.path.startsWith('/admin')) {
    it('refuses a member', async () => {
      const response = await sendRequest(await createClient(fixture.member), route, request);

      expect(response.body.code).toBe('administrator_required');
    });
  }

  // Shows that the sender, not the request, caused the refusals above. It is last because it changes the fixture.
  it('accepts the request from the actor', async () => {
    const response = await sendRequest(fixture.client, route, request);

    expect([route.status, ...(route.alternativeStatuses ?? [])], response.text).toContain(response.status);
    expect(isRefusal(response)).toBe(false);
  });
});
