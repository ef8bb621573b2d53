import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { DocumentStatus } from './document.ts';

/** An absent or empty value does not restrict the results. */
interface FilterCriteria {
  query?: string;
  types?: string[];
  statuses?: DocumentStatus[];
  from?: string;
  to?: string;
  departmentIds?: string[];
  contractNumber?: string;
  overdueOnly?: boolean;
}

export class SavedFilter extends Model<InferAttributes<SavedFilter>, InferCreationAttributes<SavedFilter>> {
  declare id: CreationOptional<string>;
  declare ownerId: string;
  declare name: string;
  declare criteria: FilterCriteria;
}

export function initSavedFilter(sequelize: Sequelize): void {
  SavedFilter.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      ownerId: DataTypes.UUID,
      name: DataTypes.TEXT,
      criteria: DataTypes.JSONB,
    },
    { sequelize },
  );
}
