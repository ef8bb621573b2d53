import { Op, type WhereOptions } from 'sequelize';
import { z } from 'zod';

import { findReadableFolderIds } from '../../access/folder-access.ts';
import { buildPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.ts';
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

function getCursorCondition(cursor: string): WhereOptions<Task> {
  const [dueAt, id] = decodeCursor(cursor, timestampCursorSchema);
  return { dueAt: { [Op.gte]: dueAt }, [Op.or]: [{ dueAt: { [Op.gt]: dueAt } }, { id: { [Op.gt]: id } }] };
}

/** Lists the user's open tasks on readable documents, earliest due time first. */
export async function listOpenTasks(user: User, query: PageQuery): Promise<Page<z.infer<typeof inboxTaskSchema>>> {
  const rows = await Task.findAll({
    where: { assigneeId: user.id, state: 'open', ...(query.cursor && getCursorCondition(query.cursor)) },
    include: [
      { association: 'stage', attributes: ['name'] },
      { association: 'document', where: { folderId: await findReadableFolderIds(user) } },
    ],
    order: ['dueAt', 'id'],
    limit: query.limit + 1,
  });

  const getType = await loadDocumentTypeLookup(user.environmentId);
  const page = buildPage(rows, query.limit, (task) => [task.dueAt, task.id]);
  const items = page.items.map((task) => ({
    ...serializeTask(task),
    stageName: task.stage.name,
    document: serializeDocument(task.document, getType(task.document.type)),
  }));
  return { ...page, items };
}
