import { describe, expect, it } from 'vitest';

import { createClient, getOpenTask } from '../../../test/client.ts';
import { createContract, createContractInProcess } from '../../../test/factories.ts';

describe('GET /tasks', () => {
  it('pages by ascending due time', async () => {
    const organisation = await createContractInProcess();
    const overdueDocument = await createContract(organisation);
    await (await getOpenTask(organisation.legal, overdueDocument)).update({ dueAt: new Date(0) });
    const client = await createClient(organisation.legal);

    const firstPage = await client.get('/tasks').query({ limit: 1 });
    const secondPage = await client.get('/tasks').query({ limit: 1, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ documentId: overdueDocument.id }]);
    expect(secondPage.body).toMatchObject({ items: [{ documentId: organisation.document.id }], nextCursor: null });
  });

  it('omits a task whose document became hidden', async () => {
    const { legal, folder } = await createContractInProcess();
    await folder.update({ allowedRoles: ['member'] });
    const client = await createClient(legal);

    expect((await client.get('/tasks')).body.items).toEqual([]);
  });
});
