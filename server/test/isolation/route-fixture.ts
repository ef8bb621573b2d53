import { randomUUID } from 'node:crypto';

import { signIn } from '../../dev/sign-in.ts';
import { AiAction } from '../../src/models/ai-action.ts';
import { Comment } from '../../src/models/comment.ts';
import { Discussion } from '../../src/models/discussion.ts';
import { DocumentFile } from '../../src/models/document-file.ts';
import { Notification } from '../../src/models/notification.ts';
import { Role } from '../../src/models/role.ts';
import { SavedFilter } from '../../src/models/saved-filter.ts';
import { Task } from '../../src/models/task.ts';
import { createDepartment } from '../admin.ts';
import { createTokenClient, getOpenTask } from '../client.ts';
import { createContract, createDocumentType, createFolder, createOrganisation, createUser } from '../factories.ts';

/** This word is in all document content of a fixture. */
export const CONTENT_MARKER = 'confidential';

async function createConfiguration({ environment, folder }) {
  const environmentId = environment.id;
  const allowedRoles = ['member'];
  const [department, emptyFolder, unusedType, unusedRole, aiAction] = await Promise.all([
    createDepartment(environment),
    createFolder(environment, { allowedRoles, writeRoles: allowedRoles }),
    createDocumentType(folder),
    Role.create({ environmentId, key: 'unused', name: 'Unused' }),
    AiAction.create({ environmentId, allowedRoles, name: 'Clean', engine: 'text_cleanup', outputMode: 'text' }),
  ]);
  return { department, emptyFolder, unusedType, unusedRole, aiAction };
}

async function createContent(organisation, actor) {
  const document = await createContract(organisation, { title: CONTENT_MARKER });
  const documentId = document.id;
  const [file, task, notification, filter, discussion] = await Promise.all([
    DocumentFile.findOne({ where: { documentId } }),
    getOpenTask(actor, document),
    Notification.findOne({ where: { userId: actor.id } }),
    SavedFilter.create({ ownerId: actor.id, name: CONTENT_MARKER, criteria: {} }),
    Discussion.create({ documentId, title: CONTENT_MARKER, visibility: 'private', participantIds: [actor.id] }),
    Comment.create({ documentId, authorId: actor.id, body: CONTENT_MARKER }),
  ]);
  return { document, file, task, notification, filter, discussion };
}

/** Creates an environment with a record of every kind. `actor` is its administrator, a writer and an assignee. */
export async function createRouteFixture() {
  const organisation = await createOrganisation();
  const { stages, ...organisationRecords } = organisation;
  const actorAttributes = { roles: ['member', 'legal'], isAdministrator: true, displayName: randomUUID() };
  const actor = await createUser(organisation.environment, actorAttributes);
  const [configuration, content, tokens] = await Promise.all([
    createConfiguration(organisation),
    createContent(organisation, actor),
    signIn(actor),
  ]);
  const records = { ...organisationRecords, ...configuration, ...content, actor };
  const getIds = (recordsByName) => Object.values(recordsByName).map(({ id }) => id);

  return {
    ...records,
    stages,
    tokens,
    client: createTokenClient(tokens.accessToken),
    /** Values that only the readers of `folder` may receive. */
    contentSecrets: [CONTENT_MARKER, ...getIds(content)],
    /** Values that only the users of `environment` may receive. */
    environmentSecrets: [actor.displayName, ...getIds(records), ...getIds(stages)],
  };
}

/** Makes the fixture's document wait for an administrator. */
export function cancelOpenTasks({ document }) {
  return Task.update({ state: 'cancelled' }, { where: { documentId: document.id } });
}

export async function setDocumentStatus(fixture, status) {
  await cancelOpenTasks(fixture);
  await fixture.document.update({ status, currentStageId: null, dueAt: null });
}
