import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { User } from './user.ts';

/** From `startsOn` through `endsOn`, in the environment's time zone, the user's tasks also open for the substitute. */
export class Substitution extends Model<InferAttributes<Substitution>, InferCreationAttributes<Substitution>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare substituteId: string;
  declare startsOn: string;
  declare endsOn: string;

  declare user: NonAttribute<User>;
  declare substitute: NonAttribute<User>;
}

export function initSubstitution(sequelize: Sequelize): void {
  Substitution.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      substituteId: DataTypes.UUID,
      startsOn: DataTypes.DATEONLY,
      endsOn: DataTypes.DATEONLY,
    },
    { sequelize },
  );
  Substitution.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  Substitution.belongsTo(User, { as: 'substitute', foreignKey: 'substituteId' });
}
