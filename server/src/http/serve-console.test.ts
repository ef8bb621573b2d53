import { expect, it } from 'vitest';

import { createAnonymousClient } from '../../test/client.ts';

it('sends a content security policy that allows no other host', async () => {
  const response = await createAnonymousClient().get('/console/users');

  const policy = response.headers['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/https?:|\*/);
});

it('responds 404 for an unknown asset', async () => {
  const response = await createAnonymousClient().get('/console/assets/missing.js');

  expect(response.status).toBe(404);
});
