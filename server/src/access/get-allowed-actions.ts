import type { Document } from '../models/document.ts';
import type { Task } from '../models/task.ts';

export const DOCUMENT_ACTIONS = ['approve', 'reject'] as const;
type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];

/** Returns what a reader of the document may do. Clients show these actions and derive none themselves. */
export function getAllowedActions(document: Document, currentUserTask: Task | undefined): DocumentAction[] {
  return document.status === 'in_process' && currentUserTask ? ['approve', 'reject'] : [];
}
