import { z } from 'zod';

import { DOCUMENT_ACTIONS } from '../../access/get-allowed-actions.ts';
import { DATA_TYPES } from '../../contract/field-values.ts';
import { MAX_TITLE_LENGTH } from '../../contract/limits.ts';
import { textSchema } from '../../http/schemas.ts';
import { TEXT_EXTRACTION_STATUSES } from '../../models/document-file.ts';
import { DOCUMENT_STATUSES } from '../../models/document.ts';
import { conversationSummarySchema } from '../conversations/schemas.ts';
import { fieldDefinitionSchema, fieldValueSchema, metadataInputSchema } from '../document-types/schemas.ts';
import { documentFileSchema } from '../files/serialize-file.ts';
import { userReferenceSchema } from '../users/schemas.ts';
import { forwardTargetSchema, movementEventSchema, stageSchema, taskSchema } from '../workflows/schemas.ts';

export const documentStatusSchema = z.enum(DOCUMENT_STATUSES).meta({ id: 'DocumentStatus' });

export const versionedBodySchema = z.object({
  version: z.int32().meta({ description: 'The document version that the user was shown' }),
});

/** The text fields of a multipart write. */
export const versionedFormSchema = z.object({ version: z.coerce.number().int() });

export const documentEditsSchema = z.object({
  title: textSchema.min(1).max(MAX_TITLE_LENGTH).optional(),
  metadata: metadataInputSchema.optional().meta({ description: 'The changed fields; null clears a field' }),
});

export const documentWriteResultSchema = z
  .object({ documentId: z.uuid(), version: z.int() })
  .meta({ id: 'DocumentWriteResult' });

export type DocumentWriteResult = z.infer<typeof documentWriteResultSchema>;

export const documentSchema = z
  .object({
    id: z.uuid(),
    displayId: z.string(),
    title: z.string(),
    type: z.string(),
    typeName: z.string(),
    folderId: z.uuid(),
    status: documentStatusSchema,
    archivedFromStatus: documentStatusSchema.nullable(),
    currentStageId: z.uuid().nullable(),
    dueAt: z.iso.datetime().nullable(),
    metadata: z.record(z.string(), fieldValueSchema),
    listFields: z
      .array(z.object({ label: z.string(), dataType: z.enum(DATA_TYPES), value: fieldValueSchema }))
      .meta({ description: 'The values of the fields marked showInList' }),
    contractNumber: z.string().nullable(),
    pageCount: z.int(),
    ownerId: z.uuid(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    version: z.int(),
  })
  .meta({ id: 'Document' });

export const documentDetailSchema = documentSchema
  .extend({
    folderName: z.string(),
    ownerName: z.string(),
    ...conversationSummarySchema.shape,
    fields: z.array(fieldDefinitionSchema),
    fileKeys: z.array(z.uuid()).meta({ description: 'The ids of the current files' }),
    files: z.array(documentFileSchema),
    textExtractionStatus: z.enum(TEXT_EXTRACTION_STATUSES),
    movementEvents: z.array(movementEventSchema),
    stages: z.array(stageSchema),
    upcomingStageIds: z.array(z.uuid()).meta({ description: 'The stages that repeated approval leads through' }),
    currentAssignees: z.array(userReferenceSchema),
    currentUserTask: taskSchema.nullable(),
    forwardTargets: z.array(forwardTargetSchema),
    allowedActions: z.array(z.enum(DOCUMENT_ACTIONS).meta({ id: 'DocumentAction' })),
  })
  .meta({ id: 'DocumentDetail' });
