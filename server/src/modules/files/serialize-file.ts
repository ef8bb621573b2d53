import { z } from 'zod';

import {
  FILE_KINDS,
  TEXT_EXTRACTION_STATUSES,
  UNAVAILABLE_REASONS,
  type DocumentFile,
} from '../../models/document-file.ts';
import { getPreviewKind, PREVIEW_KINDS } from './file-formats.ts';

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
    unavailableReason: z.enum(UNAVAILABLE_REASONS).nullable().meta({ description: 'Why the file has no text' }),
    previewKind: z.enum(PREVIEW_KINDS),
  })
  .meta({ id: 'DocumentFile' });

export function serializeFile(file: DocumentFile): z.infer<typeof documentFileSchema> {
  const { id, kind, fileName, mimeType, byteCount, sha256, pageCount, textExtractionStatus, unavailableReason } = file;
  const availability = { textExtractionStatus, unavailableReason, previewKind: getPreviewKind(file) };
  return { id, kind, fileName, mimeType, byteCount, sha256, pageCount, ...availability };
}
