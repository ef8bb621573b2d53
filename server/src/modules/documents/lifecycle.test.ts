import { describe, expect, it } from 'vitest';

import { postTaskAction } from '../../../test/client.ts';
import {
  createApprovedContract,
  createContractAtSecondStage,
  getLastEvent,
  getOpenAssigneeIds,
  patchDocument,
  postDocumentAction,
} from '../../../test/document-requests.ts';
import { buildField, createContractInProcess, createDocumentType, createFolder } from '../../../test/factories.ts';

const MEMBER_ACCESS = { allowedRoles: ['member'], writeRoles: ['member'] };

async function createDraftWithLetterType() {
  const metadata = { contractNumber: 'A-1', counterparty: 'Acme' };
  const organisation = await createContractInProcess({ status: 'draft', metadata });
  const letterFolder = await createFolder(organisation.environment, MEMBER_ACCESS);
  await createDocumentType(letterFolder, { fields: [buildField('counterparty')] });
  return { ...organisation, letterFolder };
}

describe('lifecycle', () => {
  it.each([
    ['withdraw', 'draft'],
    ['withdraw', 'approved'],
    ['submit', 'in_process'],
    ['submit', 'approved'],
    ['submit', 'archived'],
    ['archive', 'in_process'],
    ['archive', 'archived'],
    ['restore', 'rejected'],
  ])('refuses %s in status %s', async (action, status) => {
    const { member, document } = await createContractInProcess();
    await document.update({ status });

    expect((await postDocumentAction(member, document, action)).body.code).toBe('status_conflict');
  });

  it.each([
    ['withdraw', 'in_process', 200],
    ['submit', 'draft', 200],
    ['archive', 'draft', 403],
    ['restore', 'archived', 403],
  ])('answers %s of a %s document by an owner without write access with %i', async (action, status, expectedStatus) => {
    const { member, document, folder } = await createContractInProcess();
    await Promise.all([document.update({ status }), folder.update({ writeRoles: [] })]);

    expect((await postDocumentAction(member, document, action)).status).toBe(expectedStatus);
  });

  it.each(['withdraw', 'submit', 'archive', 'restore'])('refuses %s by another reader', async (action) => {
    const { legal, document } = await createContractInProcess();

    expect((await postDocumentAction(legal, document, action)).body.code).toBe('document_write_forbidden');
  });

  it('makes a withdrawn document a draft', async () => {
    const { member, document } = await createContractInProcess();

    await postDocumentAction(member, document, 'withdraw');

    expect(await document.reload()).toMatchObject({ status: 'draft', currentStageId: null, dueAt: null, version: 2 });
  });

  it('cancels the tasks of a withdrawn document', async () => {
    const { member, document } = await createContractInProcess();

    await postDocumentAction(member, document, 'withdraw');

    expect(await getOpenAssigneeIds(document)).toEqual([]);
  });

  it('lets an owner without write access correct a rejected document', async () => {
    const { member, legal, document, folder } = await createContractInProcess();
    await folder.update({ writeRoles: [] });
    await postTaskAction(legal, document, 'reject', { reason: 'Wrong amount' });

    expect((await patchDocument(member, document, { metadata: { amount: 5 } })).status).toBe(200);
  });

  it('submits a rejected document to the first stage', async () => {
    const { member, director, document, stages } = await createContractAtSecondStage();
    await postTaskAction(director, document, 'reject', { reason: 'Wrong amount' });

    await postDocumentAction(member, document, 'submit');

    expect(await document.reload()).toMatchObject({ currentStageId: stages[0].id, hasStageApproval: false });
  });

  it('refuses to submit a draft without a required field', async () => {
    const { member, document } = await createContractInProcess({ status: 'draft', metadata: {} });

    expect((await postDocumentAction(member, document, 'submit')).body.details).toEqual({ contractNumber: 'required' });
  });

  it('records the status from which a document was archived', async () => {
    const { member, document } = await createApprovedContract();

    await postDocumentAction(member, document, 'archive');

    expect(await document.reload()).toMatchObject({ status: 'archived', archivedFromStatus: 'approved' });
  });

  it.each([
    ['rejected', 'rejected'],
    [null, 'draft'],
  ])('restores a document archived from %s to %s', async (archivedFromStatus, status) => {
    const { member, document } = await createContractInProcess({ status: 'archived' });
    await document.update({ archivedFromStatus });

    await postDocumentAction(member, document, 'restore');

    expect(await document.reload()).toMatchObject({ status, archivedFromStatus: null });
  });
});

describe('type change', () => {
  it('keeps the values that the new type has', async () => {
    const { member, document } = await createDraftWithLetterType();

    await patchDocument(member, document, { type: 'letter' });

    expect((await document.reload()).metadata).toEqual({ counterparty: 'Acme' });
  });

  it('records a dropped value in the timeline', async () => {
    const { member, document } = await createDraftWithLetterType();

    await patchDocument(member, document, { type: 'letter' });

    expect((await getLastEvent(member, document)).changes).toMatchObject([
      { subject: 'type', oldValue: 'Contract', newValue: 'Letter' },
      { subject: 'field', oldValue: 'A-1', newValue: null },
    ]);
  });

  it("applies the new type's folder rules on submission", async () => {
    const { member, document, letterFolder } = await createDraftWithLetterType();
    await patchDocument(member, document, { type: 'letter' });

    await postDocumentAction(member, document, 'submit');

    expect(await document.reload()).toMatchObject({ folderId: letterFolder.id, status: 'archived' });
  });

  it('keeps the folder of a draft whose type did not change', async () => {
    const { member, document, letterFolder } = await createDraftWithLetterType();
    await document.update({ folderId: letterFolder.id });

    await postDocumentAction(member, document, 'submit');

    expect(await document.reload()).toMatchObject({ folderId: letterFolder.id, status: 'in_process' });
  });

  it('is refused for a document that is not a draft', async () => {
    const { member, document } = await createDraftWithLetterType();
    await postDocumentAction(member, document, 'submit');

    expect((await patchDocument(member, document, { type: 'letter' })).body.code).toBe('status_conflict');
  });
});

describe('move', () => {
  it('moves an approved document', async () => {
    const { member, document, environment } = await createApprovedContract();
    const { id: folderId } = await createFolder(environment, MEMBER_ACCESS);

    await postDocumentAction(member, document, 'move', { folderId });

    expect(await document.reload()).toMatchObject({ folderId, status: 'approved' });
  });

  it.each([
    ['hidden', { writeRoles: ['member'] }],
    ['read-only', { allowedRoles: ['member'] }],
  ])('refuses a %s target', async (_name, access) => {
    const { member, document, environment } = await createContractInProcess();
    const { id: folderId } = await createFolder(environment, access);

    expect((await postDocumentAction(member, document, 'move', { folderId })).body.code).toBe('folder_write_forbidden');
  });

  it('refuses a target in another environment', async () => {
    const { member, document } = await createContractInProcess();
    const { id: folderId } = (await createContractInProcess()).folder;

    expect((await postDocumentAction(member, document, 'move', { folderId })).body.code).toBe('folder_write_forbidden');
  });

  it('cancels the task of an assignee who cannot read the target', async () => {
    const { member, document, environment } = await createContractInProcess();
    const { id: folderId } = await createFolder(environment, MEMBER_ACCESS);

    await postDocumentAction(member, document, 'move', { folderId });

    expect(await getOpenAssigneeIds(document)).toEqual([]);
  });

  it('does not name a source folder that the viewer cannot read', async () => {
    const { member, document, environment, folder } = await createContractInProcess();
    const { id: folderId } = await createFolder(environment, { ...MEMBER_ACCESS, name: 'Archive' });
    await postDocumentAction(member, document, 'move', { folderId });

    await folder.update({ allowedRoles: [] });

    expect(await getLastEvent(member, document)).toMatchObject({ sourceFolderName: null, targetFolderName: 'Archive' });
  });
});
