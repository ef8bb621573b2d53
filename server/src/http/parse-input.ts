import type { z } from 'zod';

import { ApiError } from '../errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Validates one part of a request. The 422 error lists each invalid parameter in `details`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => [issue.path.join('.') || inputName, issue.message]);
  const message = problems.map((problem) => problem.join(': ')).join('; ');
  throw new ApiError('validation_failed', message, Object.fromEntries(problems));
}
