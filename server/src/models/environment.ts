import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** One organisation. No row is visible across environments. */
export class Environment extends Model<InferAttributes<Environment>, InferCreationAttributes<Environment>> {
  declare id: CreationOptional<string>;
  declare host: string;
  declare name: string;
  declare timeZone: string;
  declare active: CreationOptional<boolean>;
  declare requireAppLock: CreationOptional<boolean>;
  declare blockScreenCapture: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
}

export function initEnvironment(sequelize: Sequelize): void {
  Environment.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      host: DataTypes.TEXT,
      name: DataTypes.TEXT,
      timeZone: DataTypes.TEXT,
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
      requireAppLock: { type: DataTypes.BOOLEAN, defaultValue: false },
      blockScreenCapture: { type: DataTypes.BOOLEAN, defaultValue: false },
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
}
