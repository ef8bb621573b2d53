import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export class Department extends Model<InferAttributes<Department>, InferCreationAttributes<Department>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare name: string;
  declare version: CreationOptional<number>;
}

export function initDepartment(sequelize: Sequelize): void {
  Department.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      name: DataTypes.TEXT,
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
}
