import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { Stage } from './stage.ts';
import { User } from './user.ts';

export const MOVEMENT_ACTIONS = [
  'created',
  'approved',
  'rejected',
  'supplemented',
  'forwarded',
  'moved',
  'updated',
  'submitted',
  'withdrawn',
  'archived',
  'restored',
  'reassigned',
] as const;
export type MovementAction = (typeof MOVEMENT_ACTIONS)[number];

/** One entry of a document's timeline. `id` gives the order. */
export class MovementEvent extends Model<InferAttributes<MovementEvent>, InferCreationAttributes<MovementEvent>> {
  declare id: CreationOptional<string>;
  declare documentId: string;
  declare stageId: CreationOptional<string | null>;
  declare actorId: string;
  declare onBehalfOfId: CreationOptional<string | null>;
  declare action: MovementAction;
  declare note: CreationOptional<string | null>;
  declare at: CreationOptional<Date>;

  declare stage: NonAttribute<Stage | null>;
  declare actor: NonAttribute<User>;
  declare onBehalfOf: NonAttribute<User | null>;
}

export function initMovementEvent(sequelize: Sequelize): void {
  MovementEvent.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      documentId: DataTypes.UUID,
      stageId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      onBehalfOfId: DataTypes.UUID,
      action: DataTypes.TEXT,
      note: DataTypes.TEXT,
      at: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
  MovementEvent.belongsTo(Stage, { as: 'stage', foreignKey: 'stageId' });
  MovementEvent.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
  MovementEvent.belongsTo(User, { as: 'onBehalfOf', foreignKey: 'onBehalfOfId' });
}
