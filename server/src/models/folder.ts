import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export class Folder extends Model<InferAttributes<Folder>, InferCreationAttributes<Folder>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare parentId: CreationOptional<string | null>;
  declare name: string;
  declare allowedRoles: CreationOptional<string[]>;
  declare allowedDepartments: CreationOptional<string[]>;
  declare writeRoles: CreationOptional<string[]>;
  declare writeDepartments: CreationOptional<string[]>;
  declare version: CreationOptional<number>;
}

export function initFolder(sequelize: Sequelize): void {
  Folder.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      parentId: DataTypes.UUID,
      name: DataTypes.TEXT,
      allowedRoles: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      allowedDepartments: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
      writeRoles: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      writeDepartments: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
}
