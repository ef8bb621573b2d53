import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContractInProcess, createUser } from '../../../test/factories.ts';
import { AuditEvent } from '../../models/audit-event.ts';

describe('GET /offline/documents/:id', () => {
  it('records a prefetch instead of a view', async () => {
    const { legal, document } = await createContractInProcess();
    const client = await createClient(legal);

    await client.get(`/offline/documents/${document.id}`).expect(200);

    const events = await AuditEvent.findAll({ where: { actorId: legal.id, documentDisplayId: document.displayId } });
    expect(events).toMatchObject([{ category: 'download', action: 'prefetched' }]);
  });
});

describe('POST /offline/revalidate', () => {
  it('returns the revision of a readable document', async () => {
    const { legal, document } = await createContractInProcess();
    const client = await createClient(legal);
    await client.post('/comments').send({ documentId: document.id, body: 'Check clause 4' });

    const response = await client.post('/offline/revalidate').send({ documentIds: [document.id] });

    expect(response.body.items).toEqual([{ id: document.id, version: document.version, commentCount: 1 }]);
  });

  it('leaves out a document that the user cannot read', async () => {
    const { environment, document } = await createContractInProcess();
    const client = await createClient(await createUser(environment));

    const response = await client.post('/offline/revalidate').send({ documentIds: [document.id] });

    expect(response.body.items).toEqual([]);
  });
});
