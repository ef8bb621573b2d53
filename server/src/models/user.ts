import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { Environment } from './environment.ts';

export const LANGUAGES = ['uk', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

type NotifyPrefs = Record<'task' | 'approval' | 'comment' | 'status', boolean>;

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare email: string;
  declare displayName: string;
  declare roles: CreationOptional<string[]>;
  declare departmentIds: CreationOptional<string[]>;
  declare phone: CreationOptional<string | null>;
  declare language: Language;
  declare notifyPrefs: CreationOptional<NotifyPrefs>;
  declare isAdministrator: CreationOptional<boolean>;
  declare active: CreationOptional<boolean>;
  /** Increases with each change by an administrator, including a change of substitutions. */
  declare version: CreationOptional<number>;

  declare environment: NonAttribute<Environment>;
}

export function initUser(sequelize: Sequelize): void {
  User.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      roles: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      departmentIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
      phone: DataTypes.TEXT,
      language: DataTypes.TEXT,
      notifyPrefs: { type: DataTypes.JSONB, defaultValue: { task: true, approval: true, comment: true, status: true } },
      isAdministrator: { type: DataTypes.BOOLEAN, defaultValue: false },
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
  User.belongsTo(Environment, { as: 'environment', foreignKey: 'environmentId' });
}
