import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export const FILE_KINDS = ['main', 'attachment'] as const;
export const TEXT_EXTRACTION_STATUSES = ['pending', 'ready', 'unavailable'] as const;
export const UNAVAILABLE_REASONS = [
  'password_protected',
  'damaged',
  'unsupported_format',
  'no_text',
  'text_too_long',
  'extraction_failed',
] as const;
export type UnavailableReason = (typeof UNAVAILABLE_REASONS)[number];

/** The stored content is immutable. A replaced file keeps its row, with `replacedAt` set. */
export class DocumentFile extends Model<InferAttributes<DocumentFile>, InferCreationAttributes<DocumentFile>> {
  declare id: CreationOptional<string>;
  declare documentId: string;
  declare kind: (typeof FILE_KINDS)[number];
  declare source: 'scan' | 'upload' | 'generated';
  declare fileName: string;
  declare mimeType: string;
  declare byteCount: number;
  declare sha256: string;
  declare storageKey: string;
  declare pageCount: number;
  declare textExtractionStatus: CreationOptional<(typeof TEXT_EXTRACTION_STATUSES)[number]>;
  /** Set exactly when `textExtractionStatus` is `unavailable`. */
  declare unavailableReason: CreationOptional<UnavailableReason | null>;
  /** The searchable PDF of a scan, or the preview of an image. */
  declare derivedStorageKey: CreationOptional<string | null>;
  declare derivedByteCount: CreationOptional<number | null>;
  declare createdAt: CreationOptional<Date>;
  declare replacedAt: CreationOptional<Date | null>;
}

export function initDocumentFile(sequelize: Sequelize): void {
  DocumentFile.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      documentId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      source: DataTypes.TEXT,
      fileName: DataTypes.TEXT,
      mimeType: DataTypes.TEXT,
      byteCount: DataTypes.INTEGER,
      sha256: DataTypes.TEXT,
      storageKey: DataTypes.TEXT,
      pageCount: DataTypes.INTEGER,
      textExtractionStatus: { type: DataTypes.TEXT, defaultValue: 'pending' },
      unavailableReason: DataTypes.TEXT,
      derivedStorageKey: DataTypes.TEXT,
      derivedByteCount: DataTypes.INTEGER,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      replacedAt: DataTypes.DATE,
    },
    { sequelize },
  );
}
