import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, NonAttribute, Sequelize } from 'sequelize';

import { Document } from './document.ts';
import { Stage } from './stage.ts';
import { User } from './user.ts';

export const TASK_STATES = ['open', 'done', 'rejected', 'forwarded', 'cancelled'] as const;
export type TaskState = (typeof TASK_STATES)[number];

export class Task extends Model<InferAttributes<Task>, InferCreationAttributes<Task>> {
  declare id: CreationOptional<string>;
  declare documentId: string;
  declare stageId: string;
  declare assigneeId: string;
  /** Set when the assignee is a substitute. */
  declare onBehalfOfId: CreationOptional<string | null>;
  declare state: CreationOptional<TaskState>;
  declare dueAt: Date;
  declare completedAt: CreationOptional<Date | null>;
  declare reason: CreationOptional<string | null>;

  declare document: NonAttribute<Document>;
  declare stage: NonAttribute<Stage>;
  declare assignee: NonAttribute<User>;
}

export function initTask(sequelize: Sequelize): void {
  Task.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      documentId: DataTypes.UUID,
      stageId: DataTypes.UUID,
      assigneeId: DataTypes.UUID,
      onBehalfOfId: DataTypes.UUID,
      state: { type: DataTypes.TEXT, defaultValue: 'open' },
      dueAt: DataTypes.DATE,
      completedAt: DataTypes.DATE,
      reason: DataTypes.TEXT,
    },
    { sequelize },
  );
  Task.belongsTo(Document, { as: 'document', foreignKey: 'documentId' });
  Task.belongsTo(Stage, { as: 'stage', foreignKey: 'stageId' });
  Task.belongsTo(User, { as: 'assignee', foreignKey: 'assigneeId' });
}
