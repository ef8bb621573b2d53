import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import type { FieldDefinition, FieldValue } from '../contract/field-values.ts';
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

export const CHANGE_SUBJECTS = ['title', 'type', 'field', 'main_file', 'attachment'] as const;

export interface DocumentChange {
  subject: (typeof CHANGE_SUBJECTS)[number];
  /** The field as it was defined at the time of the change. Null for other subjects. */
  field: Pick<FieldDefinition, 'key' | 'label' | 'dataType'> | null;
  oldValue: FieldValue | null;
  newValue: FieldValue | null;
}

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
  declare changes: CreationOptional<DocumentChange[]>;
  /** Whether `changes` touch what an approval covers. */
  declare isContentChange: CreationOptional<boolean>;
  declare targetStageId: CreationOptional<string | null>;
  /** The user chosen by Forward or by reassignment. */
  declare targetUserId: CreationOptional<string | null>;
  declare sourceFolderId: CreationOptional<string | null>;
  declare targetFolderId: CreationOptional<string | null>;

  declare stage: NonAttribute<Stage | null>;
  declare actor: NonAttribute<User>;
  declare onBehalfOf: NonAttribute<User | null>;
  declare targetStage: NonAttribute<Stage | null>;
  declare targetUser: NonAttribute<User | null>;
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
      changes: { type: DataTypes.JSONB, defaultValue: [] },
      isContentChange: { type: DataTypes.BOOLEAN, defaultValue: false },
      targetStageId: DataTypes.UUID,
      targetUserId: DataTypes.UUID,
      sourceFolderId: DataTypes.UUID,
      targetFolderId: DataTypes.UUID,
    },
    { sequelize },
  );
  MovementEvent.belongsTo(Stage, { as: 'stage', foreignKey: 'stageId' });
  MovementEvent.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
  MovementEvent.belongsTo(User, { as: 'onBehalfOf', foreignKey: 'onBehalfOfId' });
  MovementEvent.belongsTo(Stage, { as: 'targetStage', foreignKey: 'targetStageId' });
  MovementEvent.belongsTo(User, { as: 'targetUser', foreignKey: 'targetUserId' });
}
