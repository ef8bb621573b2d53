import { parseMetadata, type FieldDefinition, type Metadata, type MetadataInput } from '../../contract/field-values.ts';
import { ApiError } from '../../errors.ts';

/** Returns the canonical values. The error's `details` map each invalid field key to its `FieldProblem`. */
export function validateMetadata(fields: FieldDefinition[], input: MetadataInput): Metadata {
  const { metadata, problems } = parseMetadata(fields, input);
  if (problems.size > 0) {
    const message = [...problems].map(([key, problem]) => `metadata.${key}: ${problem}`).join('; ');
    throw new ApiError('metadata_invalid', message, Object.fromEntries(problems));
  }
  return metadata;
}
