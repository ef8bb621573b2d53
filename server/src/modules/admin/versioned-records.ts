import { ForeignKeyConstraintError } from 'sequelize';
import type { Model, ModelStatic, Transaction, WhereOptions } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { assertVersionCurrent } from '../../http/assert-version-current.ts';
import type { AuditDetails } from '../../models/audit-event.ts';
import type { User } from '../../models/user.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { RecordReference } from './schemas.ts';

type VersionedRecord = Model & RecordReference;

interface ConfigurationEvent {
  action: string;
  details: AuditDetails;
}

/** A record of another environment is reported as missing. */
export async function getRecord<Row extends Model>(
  model: ModelStatic<Row>,
  administrator: User,
  id: string,
  transaction?: Transaction,
): Promise<Row> {
  const where: WhereOptions = { id, environmentId: administrator.environmentId };
  const record = await model.findOne({ where, transaction });
  if (!record) {
    throw new ApiError('not_found', `${model.name} ${id} does not exist`);
  }
  return record;
}

/** The first step of every update and deletion. */
export async function getRecordAtVersion<Row extends VersionedRecord>(
  model: ModelStatic<Row>,
  administrator: User,
  reference: RecordReference,
  transaction: Transaction,
): Promise<Row> {
  const record = await getRecord(model, administrator, reference.id, transaction);
  assertVersionCurrent(record, reference.version);
  return record;
}

/** Inserts a new record, or saves the changed attributes as the next version, and writes the audit event. */
export async function saveRecord(
  administrator: User,
  record: VersionedRecord,
  event: ConfigurationEvent,
  transaction: Transaction,
): Promise<RecordReference> {
  const details = { ...event.details };
  if (!record.isNewRecord) {
    details.changedAttributes = record.changed() || [];
    record.version += 1;
  }
  await record.save({ transaction });
  await recordAuditEvent(administrator, { ...event, category: 'configuration', details }, transaction);
  return { id: record.id, version: record.version };
}

export async function deleteRecord(
  administrator: User,
  record: Model & { name: string },
  action: string,
  transaction: Transaction,
): Promise<void> {
  try {
    await record.destroy({ transaction });
  } catch (error) {
    // A member's write does not take the configuration lock, so a reference can appear after the usage check.
    if (error instanceof ForeignKeyConstraintError) {
      throw new ApiError('record_in_use', `${record.name} is referenced by another record`);
    }
    throw error;
  }
  const details = { name: record.name };
  await recordAuditEvent(administrator, { category: 'configuration', action, details }, transaction);
}
