import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import { MODEL_FAULTS } from '../adapters/language-model.ts';
import { AI_ENGINES, type AiOutputMode } from '../contract/ai-action-options.ts';
import type { FieldValue } from '../contract/field-values.ts';

export const AI_METHODS = [...AI_ENGINES, 'key_sentences'] as const;
export const AI_RUN_STATES = ['queued', 'running', 'done', 'failed'] as const;
export const UNFINISHED_STATES = ['queued', 'running'];
export const CONTRACT_TOPICS = ['parties', 'subject', 'amount', 'payment', 'duration'] as const;
export const AI_RUN_ERRORS = [
  ...MODEL_FAULTS,
  'ai_action_unavailable',
  'document_has_no_text',
  'document_read_forbidden',
  'document_too_long',
  'internal_error',
] as const;

export type AiRunError = (typeof AI_RUN_ERRORS)[number];
export type ContractTopic = (typeof CONTRACT_TOPICS)[number];

interface Quotation {
  text: string;
  pageNumber: number;
}

export type KeySentence = Quotation & { topic: ContractTopic | null };

export interface FieldProposal {
  fieldKey: string;
  value: FieldValue;
  /** Null for a value from the language model. */
  source: Quotation | null;
}

/** A summary belongs to one document version and all its readers. An action run is private to `userId`. */
export class AiRun extends Model<InferAttributes<AiRun>, InferCreationAttributes<AiRun>> {
  declare id: CreationOptional<string>;
  declare kind: 'summary' | 'action';
  declare documentId: string;
  declare documentVersion: number;
  /** The main file at `documentVersion`. Its text is the input. */
  declare fileId: string;
  /** The user whose access the job checks. */
  declare userId: string;
  /** Null for a summary, and after the action is deleted. */
  declare actionId: CreationOptional<string | null>;
  declare actionName: CreationOptional<string>;
  declare method: (typeof AI_METHODS)[number];
  declare outputMode: CreationOptional<AiOutputMode>;
  declare state: CreationOptional<(typeof AI_RUN_STATES)[number]>;
  declare error: CreationOptional<AiRunError | null>;
  declare output: CreationOptional<string | null>;
  declare sentences: CreationOptional<KeySentence[]>;
  declare proposals: CreationOptional<FieldProposal[]>;
  declare createdDocumentId: CreationOptional<string | null>;
  declare createdAt: CreationOptional<Date>;
  declare finishedAt: CreationOptional<Date | null>;
}

export function initAiRun(sequelize: Sequelize): void {
  AiRun.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      kind: DataTypes.TEXT,
      documentId: DataTypes.UUID,
      documentVersion: DataTypes.INTEGER,
      fileId: DataTypes.UUID,
      userId: DataTypes.UUID,
      actionId: DataTypes.UUID,
      actionName: { type: DataTypes.TEXT, defaultValue: '' },
      method: DataTypes.TEXT,
      outputMode: { type: DataTypes.TEXT, defaultValue: 'text' },
      state: { type: DataTypes.TEXT, defaultValue: 'queued' },
      error: DataTypes.TEXT,
      output: DataTypes.TEXT,
      sentences: { type: DataTypes.JSONB, defaultValue: [] },
      proposals: { type: DataTypes.JSONB, defaultValue: [] },
      createdDocumentId: DataTypes.UUID,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      finishedAt: DataTypes.DATE,
    },
    { sequelize },
  );
}
