import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { Folder } from './folder.ts';

export const RULE_OPERATORS = ['eq', 'contains', 'gt', 'lt'] as const;

export interface RuleCondition {
  field: string;
  op: (typeof RULE_OPERATORS)[number];
  value: string;
}

export class FolderRule extends Model<InferAttributes<FolderRule>, InferCreationAttributes<FolderRule>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare documentType: string;
  declare conditions: RuleCondition[];
  declare targetFolderId: string;
  declare priority: number;

  declare targetFolder: NonAttribute<Folder>;
}

export function initFolderRule(sequelize: Sequelize): void {
  FolderRule.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      documentType: DataTypes.TEXT,
      conditions: DataTypes.JSONB,
      targetFolderId: DataTypes.UUID,
      priority: DataTypes.INTEGER,
    },
    { sequelize },
  );
  FolderRule.belongsTo(Folder, { as: 'targetFolder', foreignKey: 'targetFolderId' });
}
