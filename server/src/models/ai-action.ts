import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { AiEngine, AiOutputMode } from '../contract/ai-action-options.ts';

export class AiAction extends Model<InferAttributes<AiAction>, InferCreationAttributes<AiAction>> {
  declare id: CreationOptional<string>;
  declare environmentId: string;
  declare name: string;
  declare allowedRoles: string[];
  declare engine: AiEngine;
  /** The instruction for the `language_model` engine; empty for the built-in engines. */
  declare promptTemplate: CreationOptional<string>;
  declare outputMode: AiOutputMode;
  declare version: CreationOptional<number>;
}

export function initAiAction(sequelize: Sequelize): void {
  AiAction.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      environmentId: DataTypes.UUID,
      name: DataTypes.TEXT,
      allowedRoles: DataTypes.ARRAY(DataTypes.TEXT),
      engine: DataTypes.TEXT,
      promptTemplate: { type: DataTypes.TEXT, defaultValue: '' },
      outputMode: DataTypes.TEXT,
      version: { type: DataTypes.INTEGER, defaultValue: 1 },
    },
    { sequelize },
  );
}
