import type { DocumentFile, UnavailableReason } from '../../models/document-file.ts';

export const PREVIEW_KINDS = ['pdf', 'image', 'text', 'none'] as const;
type PreviewKind = (typeof PREVIEW_KINDS)[number];

export interface FileFormat {
  extension: string;
  mimeType: string;
  reader: 'pdf' | 'image' | 'heic' | 'office' | 'doc' | 'text';
  previewKind: PreviewKind;
}

const OFFICE_OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';
const OFFICE_FORMAT = { reader: 'office', previewKind: 'text' } as const;

/** The formats that have text and a preview. Any other file is only stored. */
export const FILE_FORMATS: FileFormat[] = [
  { extension: '.pdf', mimeType: 'application/pdf', reader: 'pdf', previewKind: 'pdf' },
  { extension: '.jpg', mimeType: 'image/jpeg', reader: 'image', previewKind: 'image' },
  { extension: '.png', mimeType: 'image/png', reader: 'image', previewKind: 'image' },
  { extension: '.webp', mimeType: 'image/webp', reader: 'image', previewKind: 'image' },
  { extension: '.gif', mimeType: 'image/gif', reader: 'image', previewKind: 'image' },
  { extension: '.tiff', mimeType: 'image/tiff', reader: 'image', previewKind: 'pdf' },
  { extension: '.heic', mimeType: 'image/heic', reader: 'heic', previewKind: 'image' },
  { extension: '.heif', mimeType: 'image/heif', reader: 'heic', previewKind: 'image' },
  { extension: '.docx', mimeType: `${OFFICE_OPEN_XML}.wordprocessingml.document`, ...OFFICE_FORMAT },
  { extension: '.xlsx', mimeType: `${OFFICE_OPEN_XML}.spreadsheetml.sheet`, ...OFFICE_FORMAT },
  { extension: '.pptx', mimeType: `${OFFICE_OPEN_XML}.presentationml.presentation`, ...OFFICE_FORMAT },
  { extension: '.docm', mimeType: 'application/vnd.ms-word.document.macroenabled.12', ...OFFICE_FORMAT },
  { extension: '.xlsm', mimeType: 'application/vnd.ms-excel.sheet.macroenabled.12', ...OFFICE_FORMAT },
  { extension: '.odt', mimeType: `${OPEN_DOCUMENT}.text`, ...OFFICE_FORMAT },
  { extension: '.ods', mimeType: `${OPEN_DOCUMENT}.spreadsheet`, ...OFFICE_FORMAT },
  { extension: '.odp', mimeType: `${OPEN_DOCUMENT}.presentation`, ...OFFICE_FORMAT },
  { extension: '.doc', mimeType: 'application/msword', reader: 'doc', previewKind: 'text' },
  { extension: '.txt', mimeType: 'text/plain', reader: 'text', previewKind: 'text' },
];

const UNREADABLE_FILE_REASONS: (UnavailableReason | null)[] = ['password_protected', 'damaged', 'unsupported_format'];

/** A longer TIFF does not convert to a PDF within a request, so its text is the preview. */
const MAX_TIFF_PREVIEW_PAGE_COUNT = 50;

export function findFileFormat(mimeType: string): FileFormat | undefined {
  return FILE_FORMATS.find((format) => format.mimeType === mimeType);
}

export function getPreviewKind({ mimeType, pageCount, unavailableReason }: DocumentFile): PreviewKind {
  const format = findFileFormat(mimeType);
  if (!format || UNREADABLE_FILE_REASONS.includes(unavailableReason)) {
    return 'none';
  }
  const isLongTiff = mimeType === 'image/tiff' && pageCount > MAX_TIFF_PREVIEW_PAGE_COUNT;
  if (format.previewKind === 'text' || isLongTiff) {
    return unavailableReason ? 'none' : 'text';
  }
  return format.previewKind;
}
