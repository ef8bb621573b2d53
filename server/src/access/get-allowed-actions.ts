import { ApiError, type ErrorCode } from '../errors.ts';
import type { Document, DocumentStatus } from '../models/document.ts';
import type { User } from '../models/user.ts';
import { canWriteFolder } from './folder-access.ts';

/** `edit` covers the fields marked `editableAfterApproval`; `edit_content` covers the title, all fields and the file. */
export const DOCUMENT_ACTIONS = [
  'approve',
  'reject',
  'supplement',
  'forward',
  'edit',
  'edit_content',
  'change_type',
  'move',
  'withdraw',
  'submit',
  'archive',
  'restore',
] as const;
export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];

export interface ActionContext {
  /** A reader of the document. */
  user: User;
  /** Must have `folder` loaded. */
  document: Document;
  isAssignee: boolean;
}

/** Returns the code of the refusal, or undefined when the requirement is met. */
type Requirement = (context: ActionContext) => ErrorCode | undefined;

const CORRECTABLE_STATUSES: DocumentStatus[] = ['draft', 'rejected'];

const requireAssignee: Requirement = ({ isAssignee }) => (isAssignee ? undefined : 'task_not_assigned');

const requireWriter: Requirement = ({ user, document }) =>
  canWriteFolder(user, document.folder) ? undefined : 'document_write_forbidden';

const requireOwnerOrWriter: Requirement = (context) =>
  context.document.ownerId === context.user.id ? undefined : requireWriter(context);

const requireEditor: Requirement = (context) =>
  CORRECTABLE_STATUSES.includes(context.document.status) ? requireOwnerOrWriter(context) : requireWriter(context);

/** An approval covers what was approved. */
const requireUnlockedContent: Requirement = ({ document, isAssignee }) => {
  if (document.status === 'approved' || document.archivedFromStatus === 'approved') {
    return 'locked_by_final_approval';
  }
  if (document.status === 'in_process' && document.hasStageApproval && !isAssignee) {
    return 'locked_by_stage_approval';
  }
  return undefined;
};

function requireStatus(...statuses: DocumentStatus[]): Requirement {
  return ({ document }) => (statuses.includes(document.status) ? undefined : 'status_conflict');
}

const REQUIREMENTS: Record<DocumentAction, Requirement[]> = {
  approve: [requireAssignee],
  reject: [requireAssignee],
  supplement: [requireAssignee],
  forward: [requireAssignee],
  edit: [requireEditor],
  edit_content: [requireEditor, requireUnlockedContent],
  change_type: [requireEditor, requireStatus('draft')],
  move: [requireWriter],
  withdraw: [requireOwnerOrWriter, requireStatus('in_process')],
  submit: [requireOwnerOrWriter, requireStatus(...CORRECTABLE_STATUSES)],
  archive: [requireWriter, requireStatus('draft', 'approved', 'rejected')],
  restore: [requireWriter, requireStatus('archived')],
};

function findRefusalCode(context: ActionContext, action: DocumentAction): ErrorCode | undefined {
  return REQUIREMENTS[action].map((checkRequirement) => checkRequirement(context)).find(Boolean);
}

/** Returns what a reader of the document may do. Clients show these actions and derive none themselves. */
export function getAllowedActions(context: ActionContext): DocumentAction[] {
  return DOCUMENT_ACTIONS.filter((action) => !findRefusalCode(context, action));
}

export function assertActionAllowed(context: ActionContext, action: DocumentAction): void {
  const code = findRefusalCode(context, action);
  if (code) {
    const { user, document } = context;
    throw new ApiError(code, `user ${user.id} cannot ${action} document ${document.id} in status ${document.status}`);
  }
}
