import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { Document } from './document.ts';
import { Stage } from './stage.ts';
import { User } from './user.ts';

export const NOTIFICATION_KINDS = ['task', 'approval', 'comment', 'status'] as const;

export const NOTIFICATION_EVENTS = [
  'assigned',
  'due_soon',
  'overdue',
  'stage_approved',
  'approved',
  'rejected',
  'submitted',
  'withdrawn',
  'archived',
  'restored',
  'changed_after_approval',
  'commented',
  'message_posted',
] as const;
export type NotificationEvent = (typeof NOTIFICATION_EVENTS)[number];

export class Notification extends Model<InferAttributes<Notification>, InferCreationAttributes<Notification>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  /** The key of `User.notifyPrefs` that enables it. */
  declare kind: (typeof NOTIFICATION_KINDS)[number];
  /** Selects the text, which is rendered in the reader's language. */
  declare event: NotificationEvent;
  declare documentId: string;
  declare discussionId: CreationOptional<string | null>;
  declare stageId: CreationOptional<string | null>;
  declare actorId: CreationOptional<string | null>;
  /** False only for the final status of a document that a rule filed where its owner cannot read. */
  declare requiresReadAccess: CreationOptional<boolean>;
  declare read: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;

  declare user: NonAttribute<User>;
  declare document: NonAttribute<Document>;
  declare stage: NonAttribute<Stage | null>;
  declare actor: NonAttribute<User | null>;
}

export function initNotification(sequelize: Sequelize): void {
  Notification.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      event: DataTypes.TEXT,
      documentId: DataTypes.UUID,
      discussionId: DataTypes.UUID,
      stageId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      requiresReadAccess: { type: DataTypes.BOOLEAN, defaultValue: true },
      read: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize },
  );
  Notification.belongsTo(User, { as: 'user', foreignKey: 'userId' });
  Notification.belongsTo(Document, { as: 'document', foreignKey: 'documentId' });
  Notification.belongsTo(Stage, { as: 'stage', foreignKey: 'stageId' });
  Notification.belongsTo(User, { as: 'actor', foreignKey: 'actorId' });
}
