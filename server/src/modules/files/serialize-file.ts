import { z } from 'zod';

import { FILE_KINDS, TEXT_EXTRACTION_STATUSES, type DocumentFile } from '../../models/document-file.ts';

export const documentFileSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(FILE_KINDS),
    fileName: z.string(),
    mimeType: z.string(),
    byteCount: z.int(),
    sha256: z.string(),
    pageCount: z.int(),
    textExtractionStatus: z.enum(TEXT_EXTRACTION_STATUSES),
  })
  .meta({ id: 'DocumentFile' });

export function serializeFile(file: DocumentFile): z.infer<typeof documentFileSchema> {
  const { id, kind, fileName, mimeType, byteCount, sha256, pageCount, textExtractionStatus } = file;
  return { id, kind, fileName, mimeType, byteCount, sha256, pageCount, textExtractionStatus };
}
