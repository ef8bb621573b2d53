import { z } from 'zod';

export const folderSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    parentId: z.uuid().nullable().meta({ description: 'The nearest ancestor that the user can read' }),
    ruleId: z.uuid().nullable().meta({ description: 'The first rule that files documents in this folder' }),
    allowedRoles: z.array(z.string()),
    allowedDepartments: z.array(z.uuid()),
    canWrite: z.boolean(),
    documentCount: z.int(),
    totalDocumentCount: z.int().meta({ description: 'Includes the documents of readable descendants' }),
  })
  .meta({ id: 'Folder' });
