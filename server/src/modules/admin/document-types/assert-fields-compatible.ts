import type { Transaction } from 'sequelize';

import type { FieldDefinition } from '../../../contract/field-values.ts';
import { queryRows } from '../../../database/connection.ts';
import { ApiError } from '../../../errors.ts';
import type { DocumentType } from '../../../models/document-type.ts';
import { assertUnused } from '../assert-unused.ts';

const DOCUMENTS_OF_TYPE = 'FROM documents WHERE environment_id = $environmentId AND type = $typeKey';
const CONDITIONS_ON_FIELD = `
  FROM folder_rules, jsonb_to_recordset(conditions) AS condition (field text, op text, value text)
  WHERE environment_id = $environmentId AND document_type = $typeKey AND condition.field = $fieldKey`;

const FIELD_USAGE_QUERIES = {
  documents: `SELECT display_id AS name ${DOCUMENTS_OF_TYPE} AND metadata ? $fieldKey`,
  folderRules: `SELECT DISTINCT '#' || priority AS name ${CONDITIONS_ON_FIELD}`,
};

const OPTION_USAGE_SQL = `
  SELECT 1 ${DOCUMENTS_OF_TYPE} AND metadata ->> $fieldKey = ANY ($options)
  UNION ALL
  SELECT 1 ${CONDITIONS_ON_FIELD} AND condition.op <> 'contains' AND condition.value = ANY ($options)
  LIMIT 1`;

/** Refuses to delete a field or an enum option, or to change a data type, that documents or rules depend on. */
export async function assertFieldsCompatible(
  documentType: DocumentType,
  newFields: FieldDefinition[],
  transaction: Transaction,
): Promise<void> {
  for (const field of documentType.fields) {
    const parameters = { environmentId: documentType.environmentId, typeKey: documentType.key, fieldKey: field.key };
    const newField = newFields.find(({ key }) => key === field.key);
    if (newField?.dataType !== field.dataType) {
      await assertUnused({ subject: field.key, queries: FIELD_USAGE_QUERIES, parameters }, transaction);
      continue;
    }

    const options = field.options.filter((option) => !newField.options.includes(option));
    const usages = options.length > 0 ? await queryRows(OPTION_USAGE_SQL, { ...parameters, options }, transaction) : [];
    if (usages.length > 0) {
      // The error lists no documents: that would reveal their value of this field.
      throw new ApiError('option_in_use', `a removed option of field ${field.key} is in use`, { subject: field.key });
    }
  }
}
