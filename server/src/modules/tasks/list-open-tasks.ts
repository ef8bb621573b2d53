import { Op } from 'sequelize';
import { z } from 'zod';

import { getDocumentAccessCondition } from '../../access/folder-access.ts';
import { findPage, timestampKeySchema, type Page, type PageQuery } from '../../http/pagination.ts';
import { Task } from '../../models/task.ts';
import type { User } from '../../models/user.ts';
import { loadDocumentTypeLookup } from '../document-types/get-document-type.ts';
import { documentSchema } from '../documents/schemas.ts';
import { serializeDocument } from '../documents/serialize-document.ts';
import { taskSchema } from '../workflows/schemas.ts';
import { serializeTask } from '../workflows/serializers.ts';

export const inboxTaskSchema = taskSchema
  .extend({ stageName: z.string(), document: documentSchema })
  .meta({ id: 'InboxTask' });

/** Lists the user's open tasks on readable documents, earliest due time first. */
export async function listOpenTasks(user: User, query: PageQuery): Promise<Page<z.infer<typeof inboxTaskSchema>>> {
  const getType = await loadDocumentTypeLookup(user.environmentId);
  const page = await findPage(Task, query, {
    where: { assigneeId: user.id, state: 'open', [Op.and]: [getDocumentAccessCondition(user, 'Task')] },
    include: ['document', { association: 'stage', attributes: ['name'] }],
    sortOrder: { attribute: 'dueAt', direction: 'ASC', keySchema: timestampKeySchema },
    // The app loads the whole Inbox, and three model instances per task cost more than the query.
    raw: true,
    nest: true,
  });

  const items = page.items.map((task) => ({
    ...serializeTask(task),
    stageName: task.stage.name,
    document: serializeDocument(task.document, getType(task.document.type)),
  }));
  return { ...page, items };
}
