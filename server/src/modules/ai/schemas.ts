import { z } from 'zod';

import { MODEL_FAULTS } from '../../adapters/language-model.ts';
import { AI_ENGINES, AI_OUTPUT_MODES } from '../../contract/ai-action-options.ts';
import { AI_METHODS, AI_RUN_ERRORS, AI_RUN_STATES, CONTRACT_TOPICS } from '../../models/ai-run.ts';

const quotationSchema = z.object({ text: z.string(), pageNumber: z.int() });

const progressShape = {
  documentId: z.uuid(),
  fileId: z.uuid().meta({ description: 'The file that page numbers refer to' }),
  method: z.enum(AI_METHODS),
  state: z.enum(AI_RUN_STATES),
  error: z.enum(AI_RUN_ERRORS).meta({ id: 'AiRunError' }).nullable(),
  createdAt: z.iso.datetime(),
};

export const summarySchema = z
  .object({
    ...progressShape,
    version: z.int(),
    text: z.string().meta({ description: 'Empty until state is done' }),
    sentences: z.array(
      quotationSchema.extend({ topic: z.enum(CONTRACT_TOPICS).nullable() }).meta({ id: 'KeySentence' }),
    ),
  })
  .meta({ id: 'Summary' });

export const runStatusSchema = z
  .object({
    ...progressShape,
    id: z.uuid(),
    userId: z.uuid(),
    actionId: z.uuid().nullable(),
    actionName: z.string(),
    outputMode: z.enum(AI_OUTPUT_MODES),
    createdDocumentId: z.uuid().nullable(),
  })
  .meta({ id: 'AiRunStatus' });

const proposalSchema = z
  .object({ fieldKey: z.string(), value: z.union([z.string(), z.number()]), source: quotationSchema.nullable() })
  .meta({ id: 'FieldProposal' });

export const runSchema = z
  .object({ ...runStatusSchema.shape, output: z.string().nullable(), proposals: z.array(proposalSchema) })
  .meta({ id: 'AiRun' });

const actionSchema = z
  .object({ id: z.uuid(), name: z.string(), engine: z.enum(AI_ENGINES), outputMode: z.enum(AI_OUTPUT_MODES) })
  .meta({ id: 'AiAction' });

export const overviewSchema = z
  .object({ summary: summarySchema.nullable(), actions: z.array(actionSchema), runs: z.array(runStatusSchema) })
  .meta({ id: 'AiOverview' });

export const modelStatusSchema = z
  .object({
    modelName: z.string().nullable().meta({ description: 'Null when no model is configured' }),
    fault: z.enum(MODEL_FAULTS).nullable(),
  })
  .meta({ id: 'LanguageModelStatus' });
