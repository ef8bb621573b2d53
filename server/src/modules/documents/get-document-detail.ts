import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import { getAllowedActions, type DocumentAction } from '../../access/get-allowed-actions.ts';
import type { FieldDefinition } from '../../contract/field-values.ts';
import { runSnapshotTransaction } from '../../database/connection.ts';
import { DocumentFile } from '../../models/document-file.ts';
import type { Document } from '../../models/document.ts';
import type { Stage } from '../../models/stage.ts';
import { Task } from '../../models/task.ts';
import { User } from '../../models/user.ts';
import { getConversationSummary } from '../conversations/get-conversation-summary.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { serializeFile } from '../files/serialize-file.ts';
import { serializeUserReference } from '../users/serialize-user.ts';
import { getForwardTargets } from '../workflows/get-forward-targets.ts';
import { getTimeline } from '../workflows/get-timeline.ts';
import { findActionableTask } from '../workflows/open-tasks.ts';
import type { ForwardTarget } from '../workflows/schemas.ts';
import { serializeStage, serializeTask } from '../workflows/serializers.ts';
import { findStages, getNextStage } from '../workflows/stage-transitions.ts';
import { getReadableDocument } from './get-readable-document.ts';
import type { documentDetailSchema } from './schemas.ts';
import { serializeDocument } from './serialize-document.ts';

type DocumentDetail = z.infer<typeof documentDetailSchema>;

function getUpcomingStageIds(stage: Stage | undefined, stages: Stage[]): string[] {
  const nextStage = stage && getNextStage(stage, stages);
  return nextStage ? [nextStage.id, ...getUpcomingStageIds(nextStage, stages)] : [];
}

/** Omits Forward without a target and Edit without an editable field. */
function omitEmptyActions(actions: DocumentAction[], fields: FieldDefinition[], forwardTargets: ForwardTarget[]) {
  const hasEditableField = actions.includes('edit_content') || fields.some((field) => field.editableAfterApproval);
  return actions
    .filter((action) => action !== 'forward' || forwardTargets.length > 0)
    .filter((action) => action !== 'edit' || hasEditableField);
}

async function readWorkflowState(user: User, document: Document, transaction: Transaction) {
  const stages = await findStages(document.workflowId, transaction);
  const currentStage = stages.find(({ id }) => id === document.currentStageId);
  const openTasks = await Task.findAll({
    where: { documentId: document.id, state: 'open' },
    include: { association: 'assignee', attributes: ['id', 'displayName'] },
    order: [['assignee', 'displayName', 'ASC']],
    transaction,
  });
  const task = currentStage && (await findActionableTask(user, document, transaction));

  return {
    stages: stages.map(serializeStage),
    upcomingStageIds: getUpcomingStageIds(currentStage, stages),
    currentAssignees: openTasks.map(({ assignee }) => serializeUserReference(assignee)),
    currentUserTask: task ? serializeTask(task) : null,
    forwardTargets: task ? await getForwardTargets([document], task.stage, transaction) : [],
  };
}

async function readVersionedState(user: User, document: Document, transaction: Transaction) {
  const documentType = await getDocumentType(document.environmentId, document.type, transaction);
  const owner = await User.findByPk(document.ownerId, { rejectOnEmpty: true, transaction });
  const files = await DocumentFile.findAll({
    where: { documentId: document.id, replacedAt: null },
    order: ['createdAt', 'id'],
    transaction,
  });
  const workflowState = await readWorkflowState(user, document, transaction);
  const actions = getAllowedActions({ user, document, isAssignee: workflowState.currentUserTask !== null });

  return {
    ...serializeDocument(document, documentType),
    ...workflowState,
    folderName: document.folder.name,
    ownerName: owner.displayName,
    fields: documentType.fields,
    fileKeys: files.map(({ id }) => id),
    files: files.map(serializeFile),
    textExtractionStatus: files.find(({ kind }) => kind === 'main')?.textExtractionStatus ?? ('unavailable' as const),
    movementEvents: await getTimeline(user, document.id, transaction),
    allowedActions: omitEmptyActions(actions, documentType.fields, workflowState.forwardTargets),
  };
}

/** Loads everything that the detail screen shows. All that `version` covers comes from one database snapshot. */
export async function getDocumentDetail(user: User, documentId: string): Promise<DocumentDetail> {
  const snapshot = await runSnapshotTransaction(async (transaction) => {
    const document = await getReadableDocument(user, documentId, { transaction });
    return { document, state: await readVersionedState(user, document, transaction) };
  });
  return { ...snapshot.state, ...(await getConversationSummary(user, snapshot.document)) };
}
