import { parseMetadata, type FieldDefinition, type Metadata, type MetadataInput } from '../../contract/field-values.ts';
import { MAX_FIELD_VALUE_LENGTH } from '../../contract/limits.ts';
import { ApiError } from '../../errors.ts';

function describeProblem([key, problem]: [string, string]): string {
  const description = problem === 'too_long' ? `must have at most ${MAX_FIELD_VALUE_LENGTH} characters` : problem;
  return `metadata.${key}: ${description}`;
}

/** Returns the canonical values. The error's `details` map each invalid field key to its `FieldProblem`. */
export function validateMetadata(fields: FieldDefinition[], input: MetadataInput): Metadata {
  const { metadata, problems } = parseMetadata(fields, input);
  if (problems.size > 0) {
    const message = [...problems].map(describeProblem).join('; ');
    throw new ApiError('metadata_invalid', message, Object.fromEntries(problems));
  }
  return metadata;
}
