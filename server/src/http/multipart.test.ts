import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { signIn } from '../../dev/sign-in.ts';
import { createOrganisation } from '../../test/factories.ts';
import { testServer } from '../../test/server.ts';

it.each([
  ['/documents/upload', 'file_too_large'],
  ['/documents/scan', 'page_too_large'],
])('%s refuses a Content-Length of 1 GB before the body arrives', async (path, expectedCode) => {
  const { member } = await createOrganisation();
  const { accessToken } = await signIn(member);
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=part',
    'Content-Length': 1_000_000_000,
  };
  const upload = request(testServer.url + path, { method: 'POST', headers });
  onTestFinished(() => upload.destroy());

  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ code: expectedCode });
});
