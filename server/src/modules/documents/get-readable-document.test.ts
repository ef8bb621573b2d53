import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContractInProcess, createOrganisation } from '../../../test/factories.ts';

describe('GET /documents/:id', () => {
  it('responds 403 to an owner and administrator who cannot read the folder', async () => {
    const { member, document } = await createContractInProcess();
    const client = await createClient(await member.update({ roles: [], isAdministrator: true }));

    const response = await client.get(`/documents/${document.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'document_read_forbidden' } });
  });

  it('responds 404 to a user of another environment', async () => {
    const { document } = await createContractInProcess();
    const client = await createClient((await createOrganisation()).member);

    expect((await client.get(`/documents/${document.id}`)).status).toBe(404);
  });
});
