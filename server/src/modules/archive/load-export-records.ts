import type { Transaction } from 'sequelize';

import { runSnapshotTransaction } from '../../database/connection.ts';
import { Comment } from '../../models/comment.ts';
import { Department } from '../../models/department.ts';
import { Discussion } from '../../models/discussion.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { DocumentType } from '../../models/document-type.ts';
import { Document } from '../../models/document.ts';
import type { Environment } from '../../models/environment.ts';
import { Folder } from '../../models/folder.ts';
import { Message } from '../../models/message.ts';
import { Role } from '../../models/role.ts';
import { User } from '../../models/user.ts';
import { findMovementEvents, getChangedApprovalIds } from '../workflows/get-timeline.ts';

const FORMAT_VERSION = 1;

const USER_ATTRIBUTES = ['id', 'displayName', 'email'];
const POST_QUERY = {
  attributes: ['id', 'body', 'createdAt'],
  include: { association: 'author', attributes: USER_ATTRIBUTES },
  order: ['id'],
};

async function findFolderNames(folderId: string | null, transaction: Transaction): Promise<string[]> {
  if (!folderId) {
    return [];
  }
  const { parentId, name } = await Folder.findByPk(folderId, { rejectOnEmpty: true, transaction });
  return [...(await findFolderNames(parentId, transaction)), name];
}

async function findHistory(documentId: string, transaction: Transaction) {
  const events = await findMovementEvents(documentId, transaction);
  const changedApprovalIds = getChangedApprovalIds(events);
  return events.map((event) => ({ ...event.toJSON(), isChangedAfterApproval: changedApprovalIds.has(event.id) }));
}

async function findDiscussions(documentId: string, includePrivate: boolean, transaction: Transaction) {
  const discussions = await Discussion.findAll({
    attributes: ['id', 'title', 'visibility', 'participantIds', 'createdAt'],
    where: includePrivate ? { documentId } : { documentId, visibility: 'public' },
    order: ['createdAt'],
    transaction,
  });
  const records = [];
  for (const discussion of discussions) {
    const messages = await Message.findAll({ ...POST_QUERY, where: { discussionId: discussion.id }, transaction });
    records.push({ ...discussion.toJSON(), messages });
  }
  return records;
}

/** Reads everything about one document from one database snapshot. */
export function loadDocumentRecord(documentId: string, includePrivateDiscussions: boolean) {
  return runSnapshotTransaction(async (transaction) => {
    const include = { association: 'owner', attributes: USER_ATTRIBUTES };
    const document = await Document.findByPk(documentId, { include, rejectOnEmpty: true, transaction });
    return {
      id: document.id,
      displayId: document.displayId,
      title: document.title,
      type: document.type,
      status: document.status,
      archivedFromStatus: document.archivedFromStatus,
      version: document.version,
      folderId: document.folderId,
      folderNames: await findFolderNames(document.folderId, transaction),
      owner: document.owner,
      departmentIds: document.departmentIds,
      metadata: document.metadata,
      createdAt: document.createdAt,
      updatedAt: document.updatedAt,
      files: await DocumentFile.findAll({ where: { documentId }, order: ['createdAt', 'id'], transaction }),
      history: await findHistory(documentId, transaction),
      comments: await Comment.findAll({ ...POST_QUERY, where: { documentId }, transaction }),
      discussions: await findDiscussions(documentId, includePrivateDiscussions, transaction),
    };
  });
}

/** Returns the records that the documents refer to by id or key. */
export async function loadEnvironmentRecord({ id: environmentId, host, name, timeZone }: Environment) {
  const query = { where: { environmentId }, attributes: { exclude: ['environmentId', 'version'] } };
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(),
    host,
    name,
    timeZone,
    roles: await Role.findAll(query),
    departments: await Department.findAll(query),
    users: await User.findAll({ ...query, attributes: [...USER_ATTRIBUTES, 'roles', 'departmentIds', 'active'] }),
    folders: await Folder.findAll(query),
    documentTypes: await DocumentType.findAll(query),
  };
}
