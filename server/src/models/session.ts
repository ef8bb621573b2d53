import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { User } from './user.ts';

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare accessTokenHash: string;
  declare accessExpiresAt: Date;
  declare refreshTokenHash: string;
  declare refreshExpiresAt: Date;
  /** Valid until the current tokens are first used, so that a client can repeat a refresh whose response was lost. */
  declare previousRefreshTokenHash: CreationOptional<string | null>;

  declare user: NonAttribute<User>;
}

export function initSession(sequelize: Sequelize): void {
  Session.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      accessTokenHash: DataTypes.TEXT,
      accessExpiresAt: DataTypes.DATE,
      refreshTokenHash: DataTypes.TEXT,
      refreshExpiresAt: DataTypes.DATE,
      previousRefreshTokenHash: DataTypes.TEXT,
    },
    { sequelize },
  );
  Session.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
