import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export const DISCUSSION_VISIBILITIES = ['public', 'private'] as const;

export class Discussion extends Model<InferAttributes<Discussion>, InferCreationAttributes<Discussion>> {
  declare id: CreationOptional<string>;
  declare documentId: string;
  declare title: string;
  declare visibility: (typeof DISCUSSION_VISIBILITIES)[number];
  /** The creator comes first. A reader joins a public discussion by posting in it. */
  declare participantIds: string[];
  declare messageCount: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
}

export function initDiscussion(sequelize: Sequelize): void {
  Discussion.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      documentId: DataTypes.UUID,
      title: DataTypes.TEXT,
      visibility: DataTypes.TEXT,
      participantIds: DataTypes.ARRAY(DataTypes.UUID),
      messageCount: { type: DataTypes.INTEGER, defaultValue: 0 },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
}
