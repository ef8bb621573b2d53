import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** One immutable revision. A running document keeps the revision that it started with. */
export class Workflow extends Model<InferAttributes<Workflow>, InferCreationAttributes<Workflow>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare documentType: string;
  declare revision: number;
  declare isCurrent: boolean;
}

export function initWorkflow(sequelize: Sequelize): void {
  Workflow.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      documentType: DataTypes.TEXT,
      revision: DataTypes.INTEGER,
      isCurrent: DataTypes.BOOLEAN,
    },
    { sequelize },
  );
}
