import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { User } from './user.ts';

/** An immutable remark on a document, visible to all its readers. `id` gives the order. */
export class Comment extends Model<InferAttributes<Comment>, InferCreationAttributes<Comment>> {
  declare id: CreationOptional<string>;
  declare documentId: string;
  declare authorId: string;
  declare body: string;
  declare createdAt: CreationOptional<Date>;

  declare author: NonAttribute<User>;
}

export function initComment(sequelize: Sequelize): void {
  Comment.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      documentId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      body: DataTypes.TEXT,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
  Comment.belongsTo(User, { as: 'author', foreignKey: 'authorId' });
}
