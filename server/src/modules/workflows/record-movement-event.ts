import type { CreationAttributes, Transaction } from 'sequelize';

import type { Document } from '../../models/document.ts';
import { MovementEvent } from '../../models/movement-event.ts';
import type { User } from '../../models/user.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyMovement } from '../notifications/notify-movement.ts';

export type MovementEventInput = Omit<CreationAttributes<MovementEvent>, 'id' | 'documentId' | 'actorId'>;

/**
 * Records one action in the timeline and the audit log, and notifies the users that it concerns.
 * Call it last, when the document and its tasks are final.
 */
export async function recordMovementEvent(
  actor: User,
  document: Document,
  input: MovementEventInput,
  transaction: Transaction,
): Promise<void> {
  const event = await MovementEvent.create({ ...input, documentId: document.id, actorId: actor.id }, { transaction });
  await notifyMovement(actor, document, event, transaction);
  await recordAuditEvent(
    actor,
    {
      category: 'change',
      action: event.action,
      documentDisplayId: document.displayId,
      details: { version: document.version, fieldKeys: event.changes.flatMap(({ field }) => field?.key ?? []) },
    },
    transaction,
  );
}
