import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** The extracted text of one page. */
export class FilePage extends Model<InferAttributes<FilePage>, InferCreationAttributes<FilePage>> {
  declare fileId: string;
  /** Starts at 1. */
  declare pageNumber: number;
  declare text: string;
  /** Whether the page still waits for OCR. */
  declare needsOcr: CreationOptional<boolean>;
}

export function initFilePage(sequelize: Sequelize): void {
  FilePage.init(
    {
      fileId: { type: DataTypes.UUID, primaryKey: true },
      pageNumber: { type: DataTypes.INTEGER, primaryKey: true },
      text: DataTypes.TEXT,
      needsOcr: { type: DataTypes.BOOLEAN, defaultValue: false },
    },
    { sequelize },
  );
}
