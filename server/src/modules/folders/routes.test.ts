import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContract, createFolder, createOrganisation } from '../../../test/factories.ts';

describe('GET /folders', () => {
  it('lists only readable folders, with their document counts', async () => {
    const organisation = await createOrganisation();
    await createFolder(organisation.environment, { allowedRoles: ['hr'] });
    await createContract(organisation);
    const client = await createClient(organisation.member);

    const response = await client.get('/folders');

    expect(response.body.items).toMatchObject([{ id: organisation.folder.id, documentCount: 1 }]);
  });

  it('adds only readable descendants to the total count', async () => {
    const organisation = await createOrganisation();
    const { environment, folder, member } = organisation;
    const hiddenFolder = await createFolder(environment, { parentId: folder.id });
    const leafFolder = await createFolder(environment, { parentId: hiddenFolder.id, allowedRoles: ['member'] });
    await createContract(organisation, { folderId: hiddenFolder.id });
    await createContract(organisation, { folderId: leafFolder.id });
    const client = await createClient(member);

    const { body } = await client.get('/folders');

    expect(body.items.find(({ id }) => id === folder.id)).toMatchObject({ documentCount: 0, totalDocumentCount: 1 });
  });

  it('attaches a folder under a hidden parent to its nearest readable ancestor', async () => {
    const { environment, folder, member } = await createOrganisation();
    const hiddenFolder = await createFolder(environment, { parentId: folder.id });
    const leafFolder = await createFolder(environment, { parentId: hiddenFolder.id, allowedRoles: ['member'] });
    const client = await createClient(member);

    const response = await client.get('/folders');

    expect(response.body.items.find(({ id }) => id === leafFolder.id).parentId).toBe(folder.id);
  });
});
