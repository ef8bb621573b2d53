import { buildField, CONTRACT_FIELDS } from '../factories.ts';
import { cancelOpenTasks } from './route-fixture.ts';
import { buildEmptyRequest, buildWrite } from './user-route-samples.ts';

const USERS_CSV = Buffer.from('email,name,roles,departments\nolena@example.test,"Olena Koval",legal,Finance\n');
const STAGE = { name: 'Review', assigneeRole: 'legal', dueHours: 8, nextStageIndexes: [], allowOwnerApproval: false };
const ENVIRONMENT = { name: 'Name', timeZone: 'UTC', requireAppLock: true, blockScreenCapture: true };
const AI_ACTION = {
  name: 'Translate',
  allowedRoles: ['legal'],
  engine: 'language_model',
  promptTemplate: 'Translate the document.',
  outputMode: 'text',
};

const buildDeletion = (record) => ({ params: { id: record.id }, query: { version: 1 } });

function buildUser({ department, director }) {
  return {
    email: 'new@example.test',
    displayName: 'Name',
    roles: ['legal'],
    departmentIds: [department.id],
    isAdministrator: false,
    active: true,
    substitutions: [{ substituteId: director.id, startsOn: '2030-01-01', endsOn: '2030-01-31' }],
  };
}

function buildFolderAccess({ department }) {
  const [roles, departmentIds] = [['member'], [department.id]];
  return { allowedRoles: roles, allowedDepartments: departmentIds, writeRoles: roles, writeDepartments: departmentIds };
}

function buildFolder(fixture) {
  return { ...buildFolderAccess(fixture), name: 'Name', parentId: fixture.folder.id };
}

function buildDocumentType({ emptyFolder }) {
  const fields = [...CONTRACT_FIELDS, buildField('kind', { dataType: 'enum', options: ['Sale', 'Lease'] })];
  return { name: 'Name', defaultFolderId: emptyFolder.id, fields };
}

function buildRules({ emptyFolder }) {
  return [{ conditions: [{ field: 'amount', op: 'gt', value: '100' }], targetFolderId: emptyFolder.id }];
}

async function buildIntervention(fixture, body) {
  await cancelOpenTasks(fixture);
  return buildWrite(fixture.document, body);
}

export const ADMINISTRATOR_SAMPLES = {
  countTasksByStage: buildEmptyRequest,
  listUnassignedStages: (fixture) => cancelOpenTasks(fixture).then(buildEmptyRequest),
  reassignUnassignedStage: (fixture) => buildIntervention(fixture, { assigneeId: fixture.director.id }),
  withdrawUnassignedDocument: buildIntervention,

  listUsers: buildEmptyRequest,
  createUser: (fixture) => ({ body: { ...buildUser(fixture), language: 'en' } }),
  updateUser: (fixture) => buildWrite(fixture.legal, buildUser(fixture)),
  revokeSessions: ({ legal }) => ({ params: { id: legal.id } }),
  previewUserImport: () => ({ file: USERS_CSV }),
  async importUsers({ client }) {
    const { body: preview } = await client.post('/admin/user-import/preview').attach('file', USERS_CSV, 'users.csv');
    return { body: { checksum: preview.checksum }, file: USERS_CSV };
  },

  listRoles: buildEmptyRequest,
  createRole: () => ({ body: { key: 'auditor', name: 'Auditor' } }),
  renameRole: ({ unusedRole }) => buildWrite(unusedRole, { name: 'Name' }),
  deleteRole: ({ unusedRole }) => buildDeletion(unusedRole),

  listAdminDepartments: buildEmptyRequest,
  createDepartment: () => ({ body: { name: 'Sales' } }),
  renameDepartment: ({ department }) => buildWrite(department, { name: 'Name' }),
  deleteDepartment: ({ department }) => buildDeletion(department),

  listAdminFolders: buildEmptyRequest,
  createFolder: (fixture) => ({ body: buildFolder(fixture) }),
  previewFolderAccess: (fixture) => ({ body: { ...buildFolderAccess(fixture), folderId: fixture.folder.id } }),
  updateFolder: (fixture) => buildWrite(fixture.emptyFolder, buildFolder(fixture)),
  deleteFolder: ({ emptyFolder }) => buildDeletion(emptyFolder),

  listAdminDocumentTypes: buildEmptyRequest,
  createDocumentType: (fixture) => ({ body: { ...buildDocumentType(fixture), key: 'invoice' } }),
  updateDocumentType: (fixture) => buildWrite(fixture.documentType, buildDocumentType(fixture)),
  deleteDocumentType: ({ unusedType }) => buildDeletion(unusedType),
  saveFolderRules: (fixture) => buildWrite(fixture.documentType, { rules: buildRules(fixture) }),
  testFolderRules: (fixture) => ({
    params: { id: fixture.documentType.id },
    body: { rules: buildRules(fixture), metadata: { contractNumber: 'A-1', amount: '200' } },
  }),
  saveWorkflow: ({ documentType }) => buildWrite(documentType, { stages: [STAGE] }),

  listAdminAiActions: buildEmptyRequest,
  createAiAction: () => ({ body: AI_ACTION }),
  updateAiAction: ({ aiAction }) => buildWrite(aiAction, AI_ACTION),
  deleteAiAction: ({ aiAction }) => buildDeletion(aiAction),
  getLanguageModelStatus: buildEmptyRequest,

  getEnvironment: buildEmptyRequest,
  updateEnvironment: () => ({ body: { ...ENVIRONMENT, version: 1 } }),
  listAuditEvents: buildEmptyRequest,
  exportAuditEvents: buildEmptyRequest,
};
