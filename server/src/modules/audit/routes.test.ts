import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { createAdministeredOrganisation } from '../../../test/admin.ts';
import { createClient } from '../../../test/client.ts';
import { createContract } from '../../../test/factories.ts';
import { executeScript } from '../../database/connection.ts';
import { AuditEvent } from '../../models/audit-event.ts';

function createViewEvents(actor, overridesList) {
  const defaults = { environmentId: actor.environmentId, actorId: actor.id, category: 'view', action: 'viewed' };
  return AuditEvent.bulkCreate(overridesList.map((overrides) => ({ ...defaults, ...overrides })));
}

async function listActions(client, query) {
  const { body } = await client.get('/admin/audit-events').query(query);
  return body.items.map(({ action }) => action);
}

const exportViews = async (client) => (await client.get('/admin/audit-events/export').query({ category: 'view' })).text;

it.each(["UPDATE audit_events SET action = 'edited'", 'DELETE FROM audit_events', 'TRUNCATE audit_events'])(
  'has the database refuse %s',
  async (sql) => {
    await expect(executeScript(sql)).rejects.toThrow('audit_events is append-only');
  },
);

describe('GET /admin/audit-events', () => {
  it("lists a document's events, newest first", async () => {
    const { client, ...organisation } = await createAdministeredOrganisation();
    const [document] = await Promise.all([createContract(organisation), createContract(organisation)]);
    const memberClient = await createClient(organisation.member);
    await memberClient.get(`/documents/${document.id}`);
    await memberClient.get(`/documents/${document.id}/file`);

    const actions = await listActions(client, { documentDisplayId: document.displayId.toLowerCase() });

    expect(actions).toEqual(['downloaded', 'viewed', 'created']);
  });

  it('names a changed field by its key', async () => {
    const { client, ...organisation } = await createAdministeredOrganisation();
    const document = await createContract(organisation);
    const memberClient = await createClient(organisation.member);
    await memberClient.patch(`/documents/${document.id}`).send({ version: 1, metadata: { amount: 500 } });

    const response = await client.get('/admin/audit-events').query({ category: 'change' });

    expect(response.body.items[0].details).toEqual({ version: 2, fieldKeys: ['amount'] });
  });

  it('filters by actor', async () => {
    const { client, member } = await createAdministeredOrganisation();
    await createViewEvents(member, [{}]);

    expect(await listActions(client, { actorId: member.id })).toEqual(['viewed']);
  });

  it("omits another environment's events", async () => {
    const [{ client }, { member }] = await Promise.all([1, 2].map(createAdministeredOrganisation));
    await createViewEvents(member, [{}]);

    expect(await listActions(client, { actorId: member.id })).toEqual([]);
  });

  it("filters by days of the environment's time zone", async () => {
    const { client, member } = await createAdministeredOrganisation();
    await createViewEvents(member, [
      { action: 'before', at: '2025-02-28T23:59:59.999+02:00' },
      { action: 'first', at: '2025-03-01T00:00:00.000+02:00' },
      { action: 'last', at: '2025-03-01T23:59:59.999+02:00' },
      { action: 'after', at: '2025-03-02T00:00:00.000+02:00' },
    ]);

    expect(await listActions(client, { from: '2025-03-01', to: '2025-03-01' })).toEqual(['last', 'first']);
  });
});

describe('GET /admin/audit-events/export', () => {
  it('exports every event once across batches', async () => {
    const { client, member } = await createAdministeredOrganisation();
    const displayIds = Array.from({ length: 2100 }, (_value, index) => `DOC-${index}`);
    await createViewEvents(
      member,
      displayIds.map((documentDisplayId) => ({ documentDisplayId, at: new Date(0) })),
    );

    const rows = parse(await exportViews(client), { bom: true, columns: true });

    expect(rows.map(({ documentDisplayId }) => documentDisplayId)).toEqual(displayIds.toReversed());
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    [' =1', "' =1"],
    ['\t=1', "\t'=1"],
    ['Name;=1+1', "Name;'=1+1"],
    ['Анна-Марія "Коваль", ФОП', 'Анна-Марія "Коваль", ФОП'],
  ])('exports the name %j as the text %j', async (displayName, expectedCell) => {
    const { client, member } = await createAdministeredOrganisation();
    await createViewEvents(await member.update({ displayName }), [{}]);

    const rows = parse(await exportViews(client), { bom: true, columns: true });

    expect(rows).toMatchObject([{ actorName: expectedCell }]);
  });
});
