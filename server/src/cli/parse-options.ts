import type { Command } from 'commander';
import type { z } from 'zod';

/** Validates the options of `command`. Invalid options end the process with a message that names each flag. */
export function parseOptions<Schema extends z.ZodType>(command: Command, schema: Schema): z.output<Schema> {
  const result = schema.safeParse(command.opts());
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map((issue) => {
    const option = command.options.find((candidate) => candidate.attributeName() === issue.path[0]);
    const isMissing = command.getOptionValue(String(issue.path[0])) === undefined;
    return `error: option '${option?.flags}' is ${isMissing ? 'required' : `invalid: ${issue.message}`}`;
  });
  return command.error(lines.join('\n'));
}
