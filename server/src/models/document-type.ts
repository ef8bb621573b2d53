import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { FieldDefinition } from '../contract/field-values.ts';

export class DocumentType extends Model<InferAttributes<DocumentType>, InferCreationAttributes<DocumentType>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare key: string;
  declare name: string;
  declare defaultFolderId: string;
  declare fields: FieldDefinition[];
  /** Increases with each change of the type, its folder rules or its workflow. */
  declare version: CreationOptional<number>;
}

export function initDocumentType(sequelize: Sequelize): void {
  DocumentType.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      key: DataTypes.TEXT,
      name: DataTypes.TEXT,
      defaultFolderId: DataTypes.UUID,
      fields: DataTypes.JSONB,
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
}
