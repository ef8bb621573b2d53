import { MovementEvent } from '../../src/models/movement-event.ts';
import { SignInCode } from '../../src/models/sign-in-code.ts';
import { hashSignInCode } from '../../src/modules/auth/sign-in-code-policy.ts';
import { createJpeg } from '../factories.ts';
import { createDocx, createPdf } from '../sample-files.ts';
import { testServer } from '../server.ts';
import { CONTENT_MARKER, setDocumentStatus } from './route-fixture.ts';

const version = 1;
const metadata = { contractNumber: 'B-2', amount: '10', signedOn: '2026-01-31' };
const documentForm = { title: 'Title', metadata };
const criteria = { query: 'supply', types: ['contract'], statuses: ['in_process'], from: '2020-01-01' };

const JPEG = await createJpeg();
const PDF = await createPdf((pdf) => pdf.text('Text'));
const DOCX = createDocx('<w:p><w:r><w:t>Text</w:t></w:r></w:p>');
const PAGE_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export const buildEmptyRequest = () => ({});
const buildDocumentRequest = ({ document }) => ({ params: { id: document.id } });
const buildDocumentQuery = ({ document }) => ({ query: { documentId: document.id } });
const buildDocumentList = ({ document }) => ({ body: { documentIds: [document.id] } });
const buildFileRequest = ({ document, file }) => ({ params: { id: document.id, fileId: file.id, pageNumber: 1 } });
const buildDiscussionRequest = ({ discussion }) => ({ params: { id: discussion.id } });
const buildAccount = ({ environment, actor }) => ({ host: environment.host, email: actor.email });
const buildAiRun = ({ document, aiAction }) => ({ body: { documentId: document.id, actionId: aiAction.id } });

export function buildWrite(record, body) {
  return { params: { id: record.id }, body: { version, ...body } };
}

function buildTaskAction({ document, task }, body) {
  return { params: { id: document.id, taskId: task.id }, body: { version, ...body } };
}

async function buildWriteInStatus(fixture, status) {
  await setDocumentStatus(fixture, status);
  return buildWrite(fixture.document);
}

export const PUBLIC_SAMPLES = {
  getHealth: buildEmptyRequest,
  startSignIn: (fixture) => ({ body: buildAccount(fixture) }),
  completeSso: () => ({ query: { code: 'code', state: 'state' } }),
  refreshSession: ({ tokens }) => ({ body: { refreshToken: tokens.refreshToken } }),
  async verifySignIn(fixture) {
    const [userId, code] = [fixture.actor.id, '123456'];
    await SignInCode.create({ userId, codeHash: hashSignInCode(code, userId, testServer.context.config.SECRET_KEY) });
    return { body: { ...buildAccount(fixture), code } };
  },
};

export const ACCOUNT_SAMPLES = {
  signOut: buildEmptyRequest,
  getCurrentUser: buildEmptyRequest,
  updateCurrentUser: () => ({ body: { phone: '+380441234567', language: 'uk', notifyPrefs: { task: true } } }),
  listOwnSubstitutions: buildEmptyRequest,
  listNotifications: buildEmptyRequest,
  countUnreadNotifications: buildEmptyRequest,
  markAllNotificationsRead: buildEmptyRequest,
  registerDevice: () => ({ body: { token: 'device' } }),
  unregisterDevice: () => ({ params: { token: 'device' } }),
  listFolders: buildEmptyRequest,
  listDocumentTypes: buildEmptyRequest,
  listDepartmentOptions: buildEmptyRequest,
  listTasks: buildEmptyRequest,
  scanDocument: () => ({ body: { ...documentForm, type: 'contract', pageCorners: [PAGE_CORNERS] }, file: JPEG }),
  uploadDocument: () => ({ body: { ...documentForm, type: 'contract', fileName: 'a.pdf' }, file: PDF }),
  listFilters: buildEmptyRequest,
  createFilter: () => ({ body: { name: 'Filter', criteria } }),
};

export const READER_LIST_SAMPLES = {
  listDocuments: ({ folder }) => ({ query: { folderId: folder.id } }),
  searchDocuments: () => ({ query: { ...criteria, query: CONTENT_MARKER } }),
  revalidateDocuments: buildDocumentList,
  listForwardGroups: buildDocumentList,
};

export const READER_SAMPLES = {
  getDocument: buildDocumentRequest,
  prefetchDocument: buildDocumentRequest,
  listDocumentReaders: buildDocumentRequest,
  downloadDocumentFile: ({ document, file }) => ({ params: { id: document.id }, query: { fileId: file.id } }),
  getFilePreview: buildFileRequest,
  getPageThumbnail: buildFileRequest,
  listFilePages: buildFileRequest,
  async getApprovalSheet(fixture) {
    await MovementEvent.create({ documentId: fixture.document.id, actorId: fixture.actor.id, action: 'approved' });
    await setDocumentStatus(fixture, 'approved');
    return buildDocumentRequest(fixture);
  },
  listComments: buildDocumentQuery,
  createComment: ({ document }) => ({ body: { documentId: document.id, body: 'Text' } }),
  listDiscussions: buildDocumentQuery,
  createDiscussion: ({ document, legal }) => ({
    body: { documentId: document.id, title: 'Title', visibility: 'private', participantIds: [legal.id] },
  }),
  getAiOverview: buildDocumentQuery,
  requestSummary: ({ document }) => ({ body: { documentId: document.id } }),
};

export const RESTRICTED_SAMPLES = {
  updateDocument: ({ document }) => buildWrite(document, documentForm),
  moveDocument: ({ document, emptyFolder }) => buildWrite(document, { folderId: emptyFolder.id }),
  replaceDocumentFile: ({ document }) => ({ ...buildWrite(document, { fileName: 'a.docx' }), file: DOCX }),
  withdrawDocument: ({ document }) => buildWrite(document),
  submitDocument: (fixture) => buildWriteInStatus(fixture, 'draft'),
  archiveDocument: (fixture) => buildWriteInStatus(fixture, 'draft'),
  restoreDocument: (fixture) => buildWriteInStatus(fixture, 'archived'),
  runBulkAction: ({ document, emptyFolder }) => ({
    body: { action: 'move', items: [{ documentId: document.id, version }], folderId: emptyFolder.id },
  }),
  approveTask: (fixture) => buildTaskAction(fixture),
  rejectTask: (fixture) => buildTaskAction(fixture, { reason: 'Wrong amount' }),
  forwardTask: (fixture) =>
    buildTaskAction(fixture, { stageId: fixture.stages[1].id, assigneeId: fixture.director.id }),
  supplementTask: (fixture) => ({ ...buildTaskAction(fixture, { ...documentForm, fileName: 'a.jpg' }), file: JPEG }),
  getDiscussion: buildDiscussionRequest,
  listMessages: buildDiscussionRequest,
  createMessage: ({ discussion }) => ({ params: { id: discussion.id }, body: { body: 'Text' } }),
  markNotificationRead: ({ notification }) => ({ params: { id: notification.id } }),
  updateFilter: ({ filter }) => ({ params: { id: filter.id }, body: { name: 'Filter', criteria } }),
  deleteFilter: ({ filter }) => ({ params: { id: filter.id } }),
  startAiRun: buildAiRun,
  async getAiRun(fixture) {
    const { body: run } = await fixture.client.post('/ai/run').send(buildAiRun(fixture).body);
    return { params: { id: run.id } };
  },
};
