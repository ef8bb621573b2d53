import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** A cached JPEG of one page. A missing row is rendered on request. */
export class FileThumbnail extends Model<InferAttributes<FileThumbnail>, InferCreationAttributes<FileThumbnail>> {
  declare fileId: string;
  declare pageNumber: number;
  declare content: Buffer;
}

export function initFileThumbnail(sequelize: Sequelize): void {
  FileThumbnail.init(
    {
      fileId: { type: DataTypes.UUID, primaryKey: true },
      pageNumber: { type: DataTypes.INTEGER, primaryKey: true },
      content: DataTypes.BLOB,
    },
    { sequelize },
  );
}
