import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { User } from './user.ts';

/** The app installation that receives a session's events. It is deleted with the session. */
export class Device extends Model<InferAttributes<Device>, InferCreationAttributes<Device>> {
  declare sessionId: string;
  declare userId: string;
  /** A random installation id, not a vendor's push token. */
  declare token: string;
  declare registeredAt: Date;

  declare user: NonAttribute<User>;
}

export function initDevice(sequelize: Sequelize): void {
  Device.init(
    {
      sessionId: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      token: DataTypes.TEXT,
      registeredAt: DataTypes.DATE,
    },
    { sequelize },
  );
  Device.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}
