import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export class Role extends Model<InferAttributes<Role>, InferCreationAttributes<Role>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  /** The value stored in `User.roles`, folder access lists and `Stage.assigneeRole`. */
  declare key: string;
  declare name: string;
  declare version: CreationOptional<number>;
}

export function initRole(sequelize: Sequelize): void {
  Role.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      key: DataTypes.TEXT,
      name: DataTypes.TEXT,
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
}
