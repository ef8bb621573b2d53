import { z } from 'zod';

const importProblemSchema = z
  .object({
    rowNumber: z.int(),
    column: z.string().meta({ description: 'The header text, else the column number' }),
    code: z.enum([
      'wrong_encoding',
      'missing_column',
      'duplicate_column',
      'extra_cell',
      'invalid_quote',
      'required',
      'too_long',
      'invalid_email',
      'duplicate_email',
      'unknown_value',
      'ambiguous_value',
    ]),
    value: z.string(),
  })
  .meta({ id: 'UserImportProblem' });

export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importPreviewSchema = z
  .object({
    problems: z.array(importProblemSchema).meta({ description: 'The first problems. `rows` is then empty.' }),
    problemCount: z.int(),
    ignoredColumns: z.array(z.string()),
    rows: z.array(
      z.object({
        outcome: z.enum(['create', 'update', 'unchanged']),
        email: z.string(),
        displayName: z.string(),
        roles: z.array(z.string()),
        departmentIds: z.array(z.uuid()),
      }),
    ),
    checksum: z.string().meta({ description: 'Identifies the previewed changes and the accounts that they replace' }),
  })
  .meta({ id: 'UserImportPreview' });
