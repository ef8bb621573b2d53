import { describe, expect, it, vi } from 'vitest';

import { createClient, postTaskAction } from '../../../test/client.ts';
import {
  createApprovedContract,
  createContractAtSecondStage,
  getDetail,
  getLastEvent,
  patchDocument,
  postDocumentAction,
} from '../../../test/document-requests.ts';
import { buildField, CONTRACT_FIELDS, createContractInProcess } from '../../../test/factories.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { MovementEvent } from '../../models/movement-event.ts';

async function replaceFile(user, document) {
  const [client, { version }] = await Promise.all([createClient(user), document.reload()]);
  return client
    .post(`/documents/${document.id}/file`)
    .field({ version, fileName: 'Договір №5.txt' })
    .attach('file', Buffer.from('Corrected text'), 'file');
}

describe('PATCH /documents/:id', () => {
  it.each([
    ['amount', '1 000,20', 1000.2],
    ['amount', '1000.20', 1000.2],
    ['signedOn', '01.03.2025', '2025-03-01'],
    ['signedOn', '2025-03-01', '2025-03-01'],
  ])('stores %s %j as %j', async (key, input, expectedValue) => {
    const { member, document } = await createContractInProcess();

    await patchDocument(member, document, { metadata: { [key]: input } });

    expect((await getDetail(member, document)).metadata).toEqual({ contractNumber: 'A-1', [key]: expectedValue });
  });

  it('records old and new values', async () => {
    const { member, document } = await createContractInProcess();

    await patchDocument(member, document, { title: 'Cable supply', metadata: { amount: 5 } });

    expect((await getLastEvent(member, document)).changes).toMatchObject([
      { subject: 'title', oldValue: 'Supply contract', newValue: 'Cable supply' },
      { subject: 'field', field: { key: 'amount' }, oldValue: null, newValue: 5 },
    ]);
  });

  it('clears a field that is set to null', async () => {
    const { member, document } = await createContractInProcess({ metadata: { contractNumber: 'A-1', amount: 5 } });

    await patchDocument(member, document, { metadata: { amount: null } });

    expect((await document.reload()).metadata).toEqual({ contractNumber: 'A-1' });
  });

  it('keeps the version when nothing changes', async () => {
    const { member, document } = await createContractInProcess();

    expect((await patchDocument(member, document, { metadata: { contractNumber: ' A-1 ' } })).body.version).toBe(1);
  });

  it('accepts an edit while another field has become required', async () => {
    const { member, document, documentType } = await createContractInProcess();
    await documentType.update({ fields: [...CONTRACT_FIELDS, buildField('region', { required: true })] });

    expect((await patchDocument(member, document, { metadata: { amount: 5 } })).status).toBe(200);
  });

  it.each([
    [{ version: 0, title: 'New' }, 'version_conflict'],
    [{ title: '  ' }, 'validation_failed'],
    [{ metadata: { contractNumber: null } }, 'metadata_invalid'],
    [{ metadata: { amount: 'many' } }, 'metadata_invalid'],
    [{ metadata: { colour: 'red' } }, 'metadata_invalid'],
  ])('refuses %j with %s', async (body, expectedCode) => {
    const { member, document } = await createContractInProcess();

    expect((await patchDocument(member, document, body)).body.code).toBe(expectedCode);
  });

  it('refuses a reader without write access', async () => {
    const { director, document } = await createContractInProcess();

    const response = await patchDocument(director, document, { metadata: { signedOn: '2025-03-01' } });

    expect(response).toMatchObject({ status: 403, body: { code: 'document_write_forbidden' } });
  });
});

describe('POST /documents/:id/file', () => {
  it('makes the upload the main file', async () => {
    const { member, document } = await createContractInProcess();

    await replaceFile(member, document);

    expect((await getDetail(member, document)).files).toMatchObject([{ kind: 'main', fileName: 'Договір №5.txt' }]);
  });

  it('keeps the row of the replaced file', async () => {
    const { member, document } = await createContractInProcess();

    await replaceFile(member, document);

    const oldFile = await DocumentFile.findOne({ where: { documentId: document.id, fileName: 'contract.pdf' } });
    expect(oldFile.replacedAt).toBeInstanceOf(Date);
  });
});

describe('content that an approval covers', () => {
  it('is locked for a writer after a stage approval', async () => {
    const { member, document } = await createContractAtSecondStage();

    expect((await patchDocument(member, document, { title: 'New' })).body.code).toBe('locked_by_stage_approval');
  });

  it('includes the main file', async () => {
    const { member, document } = await createContractAtSecondStage();

    expect((await replaceFile(member, document)).body.code).toBe('locked_by_stage_approval');
  });

  it('is editable by a writer who is the current assignee', async () => {
    const { director, document, folder } = await createContractAtSecondStage();
    await folder.update({ writeRoles: ['director'] });

    expect((await patchDocument(director, document, { title: 'New' })).status).toBe(200);
  });

  it('is editable again after a withdrawal', async () => {
    const { member, document } = await createContractAtSecondStage();
    await postDocumentAction(member, document, 'withdraw');

    expect((await patchDocument(member, document, { title: 'New' })).status).toBe(200);
  });

  it.each([[[]], [['archive']], [['archive', 'restore']]])(
    'stays locked after final approval and %j',
    async (actions) => {
      const { member, document } = await createApprovedContract();
      for (const action of actions) {
        await postDocumentAction(member, document, action);
      }

      const response = await patchDocument(member, document, { metadata: { amount: 5 } });

      expect(response.body.code).toBe('locked_by_final_approval');
    },
  );

  it('excludes a field marked editableAfterApproval', async () => {
    const { member, document } = await createApprovedContract();

    expect((await patchDocument(member, document, { metadata: { signedOn: '2025-03-01' } })).status).toBe(200);
  });

  it.each([
    [{ amount: 5 }, true],
    [{ signedOn: '2025-03-01' }, false],
  ])('after the change %j marks the earlier approval as changed: %s', async (metadata, isChanged) => {
    const { director, document } = await createContractAtSecondStage();
    await postTaskAction(director, document, 'supplement', { metadata });
    await postTaskAction(director, document, 'approve');

    const { movementEvents } = await getDetail(director, document);

    const approvals = movementEvents.filter(({ action }) => action === 'approved');
    expect(approvals.map((event) => event.isChangedAfterApproval)).toEqual([isChanged, false]);
  });
});

describe('GET /documents/:id', () => {
  it.each([
    ['member', ['edit', 'edit_content', 'move', 'withdraw']],
    ['legal', ['approve', 'reject', 'supplement', 'forward']],
    ['director', []],
  ])('allows %s %j at the first stage', async (login, expectedActions) => {
    const organisation = await createContractInProcess();

    expect((await getDetail(organisation[login], organisation.document)).allowedActions).toEqual(expectedActions);
  });

  it('offers no task action to an assignee who lost the role', async () => {
    const { legal, document } = await createContractInProcess();
    await legal.update({ roles: ['director'] });

    expect(await getDetail(legal, document)).toMatchObject({ currentUserTask: null, allowedActions: [] });
  });

  it('omits a write that commits while the detail is being read', async () => {
    const { member, document } = await createContractInProcess();
    vi.spyOn(MovementEvent, 'findAll').mockImplementationOnce(async (options) => {
      await patchDocument(member, document, { title: 'New' });
      return MovementEvent.findAll(options);
    });

    const detail = await getDetail(member, document);

    expect((await document.reload()).version).toBe(2);
    expect(detail).toMatchObject({ version: 1, movementEvents: [{ action: 'created' }] });
  });
});
