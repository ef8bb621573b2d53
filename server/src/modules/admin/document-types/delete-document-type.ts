import type { Transaction } from 'sequelize';

import { DocumentType } from '../../../models/document-type.ts';
import { FolderRule } from '../../../models/folder-rule.ts';
import type { User } from '../../../models/user.ts';
import { Workflow } from '../../../models/workflow.ts';
import { assertUnused } from '../assert-unused.ts';
import type { RecordReference } from '../schemas.ts';
import { deleteRecord, getRecordAtVersion } from '../versioned-records.ts';

// A document whose type was changed still has the stages of its former type in its history.
const USAGE_QUERIES = {
  documents: `
    SELECT display_id AS name FROM documents WHERE environment_id = $environmentId AND type = $documentType
    UNION
    SELECT display_id FROM workflows
    JOIN stages ON stages.workflow_id = workflows.id
    JOIN movement_events ON movement_events.stage_id = stages.id
    JOIN documents ON documents.id = movement_events.document_id
    WHERE workflows.environment_id = $environmentId AND workflows.document_type = $documentType`,
};

export async function deleteDocumentType(administrator: User, input: RecordReference, transaction: Transaction) {
  const documentType = await getRecordAtVersion(DocumentType, administrator, input, transaction);
  const where = { environmentId: documentType.environmentId, documentType: documentType.key };
  await assertUnused({ subject: documentType.name, queries: USAGE_QUERIES, parameters: where }, transaction);

  await FolderRule.destroy({ where, transaction });
  await Workflow.destroy({ where, transaction });
  await deleteRecord(administrator, documentType, 'document_type_deleted', transaction);
}
