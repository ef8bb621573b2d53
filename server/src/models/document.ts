import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import type { Metadata } from '../contract/field-values.ts';
import { Folder } from './folder.ts';
import { Stage } from './stage.ts';
import { User } from './user.ts';

export const DOCUMENT_STATUSES = ['draft', 'in_process', 'approved', 'rejected', 'archived'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export class Document extends Model<InferAttributes<Document>, InferCreationAttributes<Document>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare displayId: string;
  declare title: string;
  /** A `DocumentType.key`. */
  declare type: string;
  declare folderId: string;
  declare status: DocumentStatus;
  declare archivedFromStatus: CreationOptional<DocumentStatus | null>;
  declare workflowId: CreationOptional<string | null>;
  declare currentStageId: CreationOptional<string | null>;
  /** The due time of the current stage, also when the stage has no assignee. */
  declare dueAt: CreationOptional<Date | null>;
  /** The user chosen for the current stage by Forward or by reassignment. */
  declare selectedAssigneeId: CreationOptional<string | null>;
  /** Whether a stage was approved since the last submission. */
  declare hasStageApproval: CreationOptional<boolean>;
  /** Whether the draft's type changed, so that the next submission applies the folder rules. */
  declare hasTypeChange: CreationOptional<boolean>;
  declare metadata: Metadata;
  declare pageCount: number;
  declare ownerId: string;
  declare departmentIds: string[];
  declare version: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;

  declare folder: NonAttribute<Folder>;
  declare owner: NonAttribute<User>;
  declare currentStage: NonAttribute<Stage | null>;
}

export function initDocument(sequelize: Sequelize): void {
  Document.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      displayId: DataTypes.TEXT,
      title: DataTypes.TEXT,
      type: DataTypes.TEXT,
      folderId: DataTypes.UUID,
      status: DataTypes.TEXT,
      archivedFromStatus: DataTypes.TEXT,
      workflowId: DataTypes.UUID,
      currentStageId: DataTypes.UUID,
      dueAt: DataTypes.DATE,
      selectedAssigneeId: DataTypes.UUID,
      hasStageApproval: { type: DataTypes.BOOLEAN, defaultValue: false },
      hasTypeChange: { type: DataTypes.BOOLEAN, defaultValue: false },
      metadata: DataTypes.JSONB,
      pageCount: DataTypes.INTEGER,
      ownerId: DataTypes.UUID,
      departmentIds: DataTypes.ARRAY(DataTypes.UUID),
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      updatedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
  Document.belongsTo(Folder, { as: 'folder', foreignKey: 'folderId' });
  Document.belongsTo(User, { as: 'owner', foreignKey: 'ownerId' });
  Document.belongsTo(Stage, { as: 'currentStage', foreignKey: 'currentStageId' });
}
