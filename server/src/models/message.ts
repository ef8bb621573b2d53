import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { User } from './user.ts';

/** An immutable entry of a discussion. `id` gives the order. */
export class Message extends Model<InferAttributes<Message>, InferCreationAttributes<Message>> {
  declare id: CreationOptional<string>;
  declare discussionId: string;
  declare authorId: string;
  declare body: string;
  declare createdAt: CreationOptional<Date>;

  declare author: NonAttribute<User>;
}

export function initMessage(sequelize: Sequelize): void {
  Message.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      discussionId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      body: DataTypes.TEXT,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
  Message.belongsTo(User, { as: 'author', foreignKey: 'authorId' });
}
