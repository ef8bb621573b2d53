import { literal, Op } from 'sequelize';
import { z } from 'zod';

import { canReadFolder } from '../../../access/folder-access.ts';
import { findPage, timestampKeySchema, type Page, type PageQuery } from '../../../http/pagination.ts';
import { Document } from '../../../models/document.ts';
import type { Stage } from '../../../models/stage.ts';
import { User } from '../../../models/user.ts';

export const unassignedStageSchema = z
  .object({
    documentId: z.uuid(),
    displayId: z.string(),
    version: z.int(),
    folderId: z.uuid(),
    folderName: z.string(),
    ownerId: z.uuid(),
    stageName: z.string(),
    assigneeRole: z.string(),
    dueAt: z.iso.datetime().nullable(),
    cause: z.enum([
      'role_has_no_holder',
      'holders_cannot_read_folder',
      'owner_is_only_holder',
      'selected_assignee_ineligible',
      'reconciliation_pending',
    ]),
  })
  .meta({ id: 'UnassignedStage' });

type UnassignedStage = z.infer<typeof unassignedStageSchema>;

const HAS_NO_OPEN_TASK = literal(`NOT EXISTS (SELECT FROM tasks WHERE document_id = "Document".id AND state = 'open')`);

function getCause(document: Document, stage: Stage, activeUsers: User[]): UnassignedStage['cause'] {
  if (document.selectedAssigneeId) {
    return 'selected_assignee_ineligible';
  }
  const holders = activeUsers.filter(({ roles }) => roles.includes(stage.assigneeRole));
  const readers = holders.filter((holder) => canReadFolder(holder, document.folder));
  if (holders.length === 0) {
    return 'role_has_no_holder';
  }
  if (readers.length === 0) {
    return 'holders_cannot_read_folder';
  }
  const hasEligibleHolder = stage.allowOwnerApproval || readers.some(({ id }) => id !== document.ownerId);
  return hasEligibleHolder ? 'reconciliation_pending' : 'owner_is_only_holder';
}

/** Administrators have no read access, so this names the document by `displayId` only. */
function serializeUnassignedStage(document: Document, stage: Stage, activeUsers: User[]): UnassignedStage {
  return {
    documentId: document.id,
    displayId: document.displayId,
    version: document.version,
    folderId: document.folderId,
    folderName: document.folder.name,
    ownerId: document.ownerId,
    stageName: stage.name,
    assigneeRole: stage.assigneeRole,
    dueAt: document.dueAt?.toISOString() ?? null,
    cause: getCause(document, stage, activeUsers),
  };
}

/** Lists the running documents that have no open task, by due time. */
export async function listUnassignedStages(environmentId: string, query: PageQuery): Promise<Page<UnassignedStage>> {
  const page = await findPage(Document, query, {
    where: { [Op.and]: [{ environmentId, status: 'in_process' }, HAS_NO_OPEN_TASK] },
    include: ['folder', 'currentStage'],
    sortOrder: { attribute: 'dueAt', direction: 'ASC', keySchema: timestampKeySchema },
  });

  const roles = page.items.flatMap(({ currentStage }) => currentStage?.assigneeRole ?? []);
  const users = await User.findAll({ where: { environmentId, active: true, roles: { [Op.overlap]: roles } } });
  const items = page.items.flatMap((document) =>
    document.currentStage ? serializeUnassignedStage(document, document.currentStage, users) : [],
  );
  return { ...page, items };
}
