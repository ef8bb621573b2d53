import type { InferAttributes } from 'sequelize';
import type { z } from 'zod';

import { canReadFolder, canWriteFolder } from '../../access/folder-access.ts';
import { queryRows } from '../../database/connection.ts';
import type { Folder } from '../../models/folder.ts';
import type { User } from '../../models/user.ts';
import type { folderSchema } from './schemas.ts';

type FolderRow = InferAttributes<Folder> & { ruleId: string | null; documentCount: number };

// The driver parses JSON in less than half the time of PostgreSQL's array syntax.
const FOLDERS_SQL = `
  SELECT id, name, environment_id AS "environmentId", parent_id AS "parentId",
    to_json(allowed_roles) AS "allowedRoles", to_json(allowed_departments) AS "allowedDepartments",
    to_json(write_roles) AS "writeRoles", to_json(write_departments) AS "writeDepartments",
    coalesce(document_count, 0) AS "documentCount", rule_id AS "ruleId"
  FROM folders
  LEFT JOIN folder_document_counts ON folder_id = id
  LEFT JOIN (
    SELECT DISTINCT ON (target_folder_id) target_folder_id, id AS rule_id FROM folder_rules
    WHERE environment_id = $environmentId ORDER BY target_folder_id, priority
  ) AS first_rules ON target_folder_id = id
  WHERE environment_id = $environmentId
  ORDER BY name, id`;

/** Lists the readable folders. A folder under a hidden parent is attached to its nearest readable ancestor. */
export async function listFolders(user: User): Promise<z.infer<typeof folderSchema>[]> {
  const folders = await queryRows<FolderRow>(FOLDERS_SQL, { environmentId: user.environmentId });
  const foldersById = new Map<string | null, FolderRow>(folders.map((folder) => [folder.id, folder]));

  function findReadableAncestorId(folder: FolderRow): string | null {
    const parent = foldersById.get(folder.parentId);
    if (!parent) {
      return null;
    }
    return canReadFolder(user, parent) ? parent.id : findReadableAncestorId(parent);
  }

  const readableFolders = folders.filter((folder) => canReadFolder(user, folder));
  const totalCountsById = new Map<string, number>();
  for (const { id, documentCount } of readableFolders) {
    for (let folder = foldersById.get(id); folder; folder = foldersById.get(folder.parentId)) {
      totalCountsById.set(folder.id, (totalCountsById.get(folder.id) ?? 0) + documentCount);
    }
  }

  return readableFolders.map((folder) => ({
    id: folder.id,
    name: folder.name,
    parentId: findReadableAncestorId(folder),
    ruleId: folder.ruleId,
    allowedRoles: folder.allowedRoles,
    allowedDepartments: folder.allowedDepartments,
    canWrite: canWriteFolder(user, folder),
    documentCount: folder.documentCount,
    totalDocumentCount: totalCountsById.get(folder.id) ?? 0,
  }));
}
