import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { User } from './user.ts';

export const AUDIT_CATEGORIES = ['sign_in', 'view', 'download', 'change', 'ai_run', 'configuration'] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** Administrators read these values, so they never hold a title, field value, file name or message. */
export type AuditDetails = Record<string, string | number | boolean | string[]>;

export class AuditEvent extends Model<InferAttributes<AuditEvent>, InferCreationAttributes<AuditEvent>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  /** Null for a command-line operation. */
  declare actorId: CreationOptional<string | null>;
  declare category: AuditCategory;
  declare action: string;
  declare documentDisplayId: CreationOptional<string | null>;
  declare details: CreationOptional<AuditDetails>;
  declare at: CreationOptional<Date>;

  declare actor: NonAttribute<User | null>;
}

export function initAuditEvent(sequelize: Sequelize): void {
  AuditEvent.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      environmentId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      category: DataTypes.TEXT,
      action: DataTypes.TEXT,
      documentDisplayId: DataTypes.TEXT,
      details: { type: DataTypes.JSONB, defaultValue: {} },
      at: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
  AuditEvent.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
}
