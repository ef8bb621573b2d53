import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export class Stage extends Model<InferAttributes<Stage>, InferCreationAttributes<Stage>> {
  declare id: CreationOptional<string>;
  declare workflowId: string;
  declare name: string;
  declare order: number;
  declare assigneeRole: string;
  declare dueHours: number;
  /** Approve goes to the first entry; Forward goes to any entry. */
  declare nextStageIds: string[];
  declare allowOwnerApproval: CreationOptional<boolean>;
}

export function initStage(sequelize: Sequelize): void {
  Stage.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      workflowId: DataTypes.UUID,
      name: DataTypes.TEXT,
      order: DataTypes.INTEGER,
      assigneeRole: DataTypes.TEXT,
      dueHours: DataTypes.INTEGER,
      nextStageIds: DataTypes.ARRAY(DataTypes.UUID),
      allowOwnerApproval: { type: DataTypes.BOOLEAN, defaultValue: false },
    },
    { sequelize },
  );
}
