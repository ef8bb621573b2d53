import { expect, it } from 'vitest';

import { createClient, postTaskAction } from '../../../../test/client.ts';
import { createApprovedContract, createContractAtSecondStage } from '../../../../test/document-requests.ts';
import { patchDocument, postDocumentAction } from '../../../../test/document-requests.ts';
import { createContract, createOrganisation, createUser } from '../../../../test/factories.ts';
import { writeTemporaryFile } from '../../../../test/sample-files.ts';
import { AuditEvent } from '../../../models/audit-event.ts';
import { DocumentFile } from '../../../models/document-file.ts';
import { MovementEvent } from '../../../models/movement-event.ts';
import { Substitution } from '../../../models/substitution.ts';
import { extractPages } from '../../files/read-file-content.ts';

async function requestSheet(user, document) {
  return (await createClient(user)).get(`/documents/${document.id}/approval-sheet`).responseType('blob');
}

async function readSheetText(user, document) {
  const filePath = await writeTemporaryFile((await requestSheet(user, document)).body);
  const { value: pages } = await extractPages({ filePath, mimeType: 'application/pdf' });
  return pages.flatMap(({ text }) => text.split(/\s+/)).join(' ');
}

it("lists each decision with its time in the environment's time zone", async () => {
  const { member, document } = await createApprovedContract();
  await MovementEvent.update({ at: '2025-07-01T22:30Z' }, { where: { documentId: document.id } });

  expect(await readSheetText(member, document)).toContain(
    'Legal review legal Approved 2 Jul 2025 01:30 Director approval director Approved 2 Jul 2025 01:30',
  );
});

it('shows the file checksum', async () => {
  const { member, document } = await createApprovedContract();
  const { sha256 } = await DocumentFile.findOne({ where: { documentId: document.id } });

  expect(await readSheetText(member, document)).toContain(sha256);
});

it('omits a field that was edited after the approval and is no longer editable', async () => {
  const { member, document, documentType } = await createApprovedContract();
  await patchDocument(member, document, { metadata: { signedOn: '2025-03-01' } });
  await documentType.update({
    fields: documentType.fields.map((field) => ({ ...field, editableAfterApproval: false })),
  });

  expect(await readSheetText(member, document)).not.toContain('1 Mar 2025');
});

it("uses the reader's language", async () => {
  const { member, document } = await createApprovedContract();
  await member.update({ language: 'uk' });

  expect(await readSheetText(member, document)).toContain('Аркуш погодження');
});

it('names the user for whom a substitute decided', async () => {
  const organisation = await createOrganisation();
  const { environment, legal, director } = organisation;
  const deputy = await createUser(environment, { displayName: 'deputy', roles: ['member'] });
  await Substitution.create({
    userId: legal.id,
    substituteId: deputy.id,
    startsOn: '2000-01-01',
    endsOn: '2100-01-01',
  });
  const document = await createContract(organisation);
  await postTaskAction(deputy, document, 'approve');
  await postTaskAction(director, document, 'approve');

  expect(await readSheetText(legal, document)).toContain('deputy (on behalf of legal) Approved');
});

it('marks only the approval that a change followed', async () => {
  const { director, folder, document } = await createContractAtSecondStage();
  await folder.update({ writeRoles: ['director'] });
  await patchDocument(director, document, { metadata: { amount: 5 } });
  await postTaskAction(director, document, 'approve');

  const text = await readSheetText(director, document);

  expect(text.match(/(review legal|approval director) Approved|Changed after approval/g)).toEqual([
    'review legal Approved',
    'Changed after approval',
    'approval director Approved',
  ]);
});

it('keeps the end of a note with many lines', async () => {
  const { director, document } = await createContractAtSecondStage();
  await postTaskAction(director, document, 'approve', { note: `${'line\n'.repeat(390)}Last condition` });

  expect(await readSheetText(director, document)).toContain('Last condition');
});

it('serves the sheet of an archived document', async () => {
  const { member, document } = await createApprovedContract();
  await postDocumentAction(member, document, 'archive');

  expect(await requestSheet(member, document)).toMatchObject({ status: 200, type: 'application/pdf' });
});

it('responds 409 before the final approval', async () => {
  const { member, document } = await createContractAtSecondStage();

  expect((await requestSheet(member, document)).status).toBe(409);
});

it('responds 403 to an administrator who cannot read the folder', async () => {
  const { environment, document } = await createApprovedContract();
  const administrator = await createUser(environment, { isAdministrator: true });

  expect((await requestSheet(administrator, document)).status).toBe(403);
});

it('records the download in the audit log', async () => {
  const { member, document } = await createApprovedContract();

  await requestSheet(member, document);

  expect(await AuditEvent.count({ where: { actorId: member.id, action: 'approval_sheet_downloaded' } })).toBe(1);
});
