import type { Transaction } from 'sequelize';

import { AuditEvent, type AuditCategory, type AuditDetails } from '../../models/audit-event.ts';

/** A user, or `id: null` for the operator at the command line. */
interface AuditActor {
  id: string | null;
  environmentId: string;
}

interface AuditEventInput {
  category: AuditCategory;
  action: string;
  documentDisplayId?: string;
  details?: AuditDetails;
}

export async function recordAuditEvents(
  actor: AuditActor,
  inputs: AuditEventInput[],
  transaction?: Transaction,
): Promise<void> {
  const rows = inputs.map((input) => ({ ...input, environmentId: actor.environmentId, actorId: actor.id }));
  await AuditEvent.bulkCreate(rows, { returning: false, transaction });
}

export function recordAuditEvent(actor: AuditActor, input: AuditEventInput, transaction?: Transaction): Promise<void> {
  return recordAuditEvents(actor, [input], transaction);
}
