import type { Transaction } from 'sequelize';

import { ApiError } from '../../../errors.ts';
import { assertVersionCurrent } from '../../../http/assert-version-current.ts';
import type { Document } from '../../../models/document.ts';
import { Task } from '../../../models/task.ts';
import type { User } from '../../../models/user.ts';
import { lockEnvironmentDocument } from '../../documents/get-readable-document.ts';
import type { RecordReference } from '../schemas.ts';

/** Administrators intervene only in a stage that has no assignee. */
export async function lockUnassignedDocument(
  administrator: User,
  reference: RecordReference,
  transaction: Transaction,
): Promise<Document> {
  const document = await lockEnvironmentDocument(administrator.environmentId, reference.id, transaction);
  assertVersionCurrent(document, reference.version);

  // Reassignment keeps `version`, so only the open task shows that another administrator acted first.
  if (await Task.findOne({ where: { documentId: document.id, state: 'open' }, transaction })) {
    throw new ApiError('version_conflict', `the current stage of ${document.displayId} has an assignee`);
  }
  return document;
}
