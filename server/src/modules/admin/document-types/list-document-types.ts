import type { z } from 'zod';

import { DocumentType } from '../../../models/document-type.ts';
import { FolderRule } from '../../../models/folder-rule.ts';
import { Stage } from '../../../models/stage.ts';
import { Workflow } from '../../../models/workflow.ts';
import type { adminDocumentTypeSchema } from './schemas.ts';

type AdminDocumentType = z.infer<typeof adminDocumentTypeSchema>;

function serializeStages(stages: Stage[]): AdminDocumentType['stages'] {
  return stages.map(({ name, assigneeRole, dueHours, allowOwnerApproval, nextStageIds }) => ({
    name,
    assigneeRole,
    dueHours,
    allowOwnerApproval,
    nextStageIndexes: nextStageIds.map((nextStageId) => stages.findIndex(({ id }) => id === nextStageId)),
  }));
}

export async function listDocumentTypes(environmentId: string): Promise<AdminDocumentType[]> {
  // The types are read first, so a concurrent save makes `version` stale instead of pairing it with old rules.
  const documentTypes = await DocumentType.findAll({ where: { environmentId }, order: ['name'] });
  const rules = await FolderRule.findAll({ where: { environmentId }, order: ['priority', 'id'] });
  const workflows = await Workflow.findAll({ where: { environmentId, isCurrent: true } });
  const stages = await Stage.findAll({ where: { workflowId: workflows.map(({ id }) => id) }, order: ['order'] });

  return documentTypes.map(({ id, key, name, defaultFolderId, fields, version }) => {
    const workflow = workflows.find(({ documentType }) => documentType === key);
    return {
      id,
      key,
      name,
      defaultFolderId,
      fields,
      rules: rules
        .filter(({ documentType }) => documentType === key)
        .map(({ conditions, targetFolderId }) => ({ conditions, targetFolderId })),
      stages: serializeStages(stages.filter(({ workflowId }) => workflowId === workflow?.id)),
      workflowRevision: workflow?.revision ?? null,
      version,
    };
  });
}
