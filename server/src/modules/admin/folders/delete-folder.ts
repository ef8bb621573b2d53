import type { Transaction } from 'sequelize';

import { Folder } from '../../../models/folder.ts';
import type { User } from '../../../models/user.ts';
import { assertUnused } from '../assert-unused.ts';
import type { RecordReference } from '../schemas.ts';
import { deleteRecord, getRecordAtVersion } from '../versioned-records.ts';

const USAGE_QUERIES = {
  folders: 'SELECT name FROM folders WHERE parent_id = $id',
  documents: 'SELECT display_id AS name FROM documents WHERE folder_id = $id',
  documentTypes: 'SELECT name FROM document_types WHERE default_folder_id = $id',
  folderRules: `
    SELECT name FROM document_types
    WHERE (environment_id, key) IN (SELECT environment_id, document_type FROM folder_rules WHERE target_folder_id = $id)`,
};

export async function deleteFolder(administrator: User, input: RecordReference, transaction: Transaction) {
  const folder = await getRecordAtVersion(Folder, administrator, input, transaction);
  await assertUnused({ subject: folder.name, queries: USAGE_QUERIES, parameters: { id: folder.id } }, transaction);
  await deleteRecord(administrator, folder, 'folder_deleted', transaction);
}
