import { findReadableFolderIds } from '../../access/folder-access.ts';
import { queryRows } from '../../database/connection.ts';
import type { User } from '../../models/user.ts';

/** Returns what identifies the current content of each document. One that `user` cannot read is left out. */
export async function listDocumentRevisions(user: User, documentIds: string[]) {
  return queryRows<{ id: string; version: number; commentCount: number }>(
    `SELECT id, version, (SELECT count(*)::int FROM comments WHERE document_id = documents.id) AS "commentCount"
     FROM documents WHERE id = ANY($documentIds) AND folder_id = ANY($folderIds)`,
    { documentIds, folderIds: await findReadableFolderIds(user) },
  );
}
