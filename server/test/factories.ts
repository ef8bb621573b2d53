import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { runTransaction } from '../src/database/connection.ts';
import { DocumentType } from '../src/models/document-type.ts';
import { Environment } from '../src/models/environment.ts';
import { FolderRule } from '../src/models/folder-rule.ts';
import { Folder } from '../src/models/folder.ts';
import { Role } from '../src/models/role.ts';
import { User } from '../src/models/user.ts';
import { renderTextPdf } from '../src/modules/files/render-text-pdf.ts';
import { storeFile } from '../src/modules/files/store-file.ts';
import { createDocument } from '../src/modules/ingestion/create-document.ts';
import { createWorkflowRevision } from '../src/modules/workflows/create-workflow-revision.ts';
import { findStages } from '../src/modules/workflows/stage-transitions.ts';
import { testServer } from './server.ts';

const DEFAULT_PDF = await renderTextPdf('Sample', ['Sample text']);

export function buildField(key, overrides = {}) {
  const flags = { required: false, showInList: false, editableAfterApproval: false };
  return { key, label: key, dataType: 'text', options: [], ...flags, ...overrides };
}

export const CONTRACT_FIELDS = [
  buildField('contractNumber', { required: true }),
  buildField('counterparty'),
  buildField('amount', { dataType: 'number', showInList: true }),
  buildField('signedOn', { dataType: 'date', editableAfterApproval: true }),
];

const CONTRACT_STAGES = [
  { name: 'Legal review', assigneeRole: 'legal', dueHours: 24, nextStageIndexes: [1] },
  { name: 'Director approval', assigneeRole: 'director', dueHours: 48, nextStageIndexes: [0] },
];

export function createEnvironment(overrides = {}) {
  return Environment.create({ host: `${randomUUID()}.test`, name: 'Test', timeZone: 'Europe/Kyiv', ...overrides });
}

export async function createUser(environment, overrides = {}) {
  const defaults = { email: `${randomUUID()}@example.test`, displayName: 'Test User', language: 'en' };
  const user = await User.create({ ...defaults, environmentId: environment.id, ...overrides });
  return user.reload({ include: 'environment' });
}

export function createFolder(environment, overrides = {}) {
  return Folder.create({ environmentId: environment.id, name: randomUUID(), ...overrides });
}

export function createDocumentType(defaultFolder, overrides = {}) {
  const { environmentId, id: defaultFolderId } = defaultFolder;
  return DocumentType.create({
    environmentId,
    defaultFolderId,
    key: 'letter',
    name: 'Letter',
    fields: [],
    ...overrides,
  });
}

export function createFolderRule({ environmentId, key }, targetFolder, overrides = {}) {
  const defaults = { conditions: [], priority: 1 };
  return FolderRule.create({
    ...defaults,
    environmentId,
    documentType: key,
    targetFolderId: targetFolder.id,
    ...overrides,
  });
}

/**
 * Creates an isolated environment with a `contract` type whose workflow is legal, then director.
 * `member`, `legal` and `director` read `folder`; only `member` writes it.
 */
export async function createOrganisation({ stageDefinitions = CONTRACT_STAGES } = {}) {
  const roleKeys = ['member', 'legal', 'director'];
  const environment = await createEnvironment();
  await Role.bulkCreate(roleKeys.map((key) => ({ environmentId: environment.id, key, name: key })));
  const [member, legal, director] = await Promise.all(
    roleKeys.map((key) => createUser(environment, { displayName: key, roles: [key] })),
  );
  const folder = await createFolder(environment, { name: 'Contracts', allowedRoles: roleKeys, writeRoles: ['member'] });
  const documentType = await createDocumentType(folder, { key: 'contract', name: 'Contract', fields: CONTRACT_FIELDS });
  const workflow = await runTransaction((transaction) =>
    createWorkflowRevision(documentType, stageDefinitions, transaction),
  );

  return { environment, member, legal, director, folder, documentType, stages: await findStages(workflow.id) };
}

/** Creates a document at the first stage. `overrides` are `createDocument` inputs; `file` overrides the stored file. */
export function createContract({ member, documentType }, { owner = member, file = {}, ...overrides } = {}) {
  const input = { documentType, title: 'Supply contract', metadata: { contractNumber: 'A-1' }, ...overrides };
  const fileInput = {
    ...DEFAULT_PDF,
    source: 'upload',
    fileName: 'contract.pdf',
    mimeType: 'application/pdf',
    ...file,
  };
  return storeFile(testServer.context.storage, fileInput, (storedFile) =>
    runTransaction((transaction) => createDocument(owner, { ...input, file: storedFile }, transaction)),
  );
}

/** Creates an organisation with one contract that waits for `legal`. */
export async function createContractInProcess(overrides = {}) {
  const organisation = await createOrganisation();
  return { ...organisation, document: await createContract(organisation, overrides) };
}

export function createJpeg({ width = 210, height = 297 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}
