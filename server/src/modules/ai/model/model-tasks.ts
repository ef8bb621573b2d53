import { z } from 'zod';

import { ModelError, parseModelJson } from '../../../adapters/language-model.ts';
import { parseFieldValue, type FieldDefinition } from '../../../contract/field-values.ts';
import { textSchema } from '../../../http/schemas.ts';
import type { FieldProposal } from '../../../models/ai-run.ts';
import { MAX_SUMMARY_WORD_COUNT } from '../summary/select-key-sentences.ts';
import { generateInParts, type ModelSession } from './generate-in-parts.ts';

const MAX_SUMMARY_ROUND_COUNT = 8;
/** The letters і, ї and є make up about 6% of Ukrainian text. */
const MIN_UKRAINIAN_LETTER_FRACTION = 0.02;

const fieldValueSchema = z.union([textSchema.min(1), z.number()]);

/** Small models answer an English instruction in English unless it names another language. */
export function describeLanguage(text: string): string {
  const isUkrainian = (text.match(/[іїє]/gi)?.length ?? 0) > text.length * MIN_UKRAINIAN_LETTER_FRACTION;
  return isUkrainian ? 'Ukrainian' : 'the language of the document';
}

/** Summarises each part, then the joined summaries, until one is left. */
export async function generateSummary(session: ModelSession, text: string): Promise<string> {
  const instruction = [
    `Summarise the document in at most ${MAX_SUMMARY_WORD_COUNT} words of plain text, in ${describeLanguage(text)}.`,
    'For a contract, give the parties, subject, amount, payment terms and duration. State only what the text says.',
  ].join(' ');

  let input = text;
  for (let roundIndex = 0; roundIndex < MAX_SUMMARY_ROUND_COUNT; roundIndex++) {
    const summaries = await generateInParts(session, { instruction, outputFraction: 0.25, parseOutput: String }, input);
    input = summaries.join('\n\n');
    if (summaries.length === 1) {
      return input;
    }
  }
  throw new ModelError('model_output_invalid', `the summary has several parts after ${MAX_SUMMARY_ROUND_COUNT} rounds`);
}

/** Joins the outputs of the parts in order. The output of a translation can be longer than its input. */
export async function transformText(session: ModelSession, prompt: string, text: string): Promise<string> {
  const task = { instruction: `${prompt}\n\nAnswer in plain text.`, outputFraction: 0.5, parseOutput: String };
  return (await generateInParts(session, task, text)).join('\n\n');
}

function describeField({ key, label, dataType, options }: FieldDefinition): string {
  const format = { text: 'text', number: 'number', date: 'YYYY-MM-DD', enum: `one of ${JSON.stringify(options)}` };
  return `- ${key} (${label}): ${format[dataType]}`;
}

function buildFieldsJsonSchema(fields: FieldDefinition[]): object {
  const entries = fields.map(({ key, dataType }) => [
    key,
    (dataType === 'number' ? z.number() : z.string()).nullable(),
  ]);
  return z.toJSONSchema(z.object(Object.fromEntries(entries)));
}

/** Proposes the first valid value of each field. Unknown keys and invalid values are discarded. */
export async function generateProposals(
  session: ModelSession,
  { prompt, fields }: { prompt: string; fields: FieldDefinition[] },
  text: string,
): Promise<FieldProposal[]> {
  const format = 'Answer with one JSON object that has these keys. Use null for a value that the text does not state.';
  const task = {
    instruction: [prompt, '', format, ...fields.map(describeField)].join('\n'),
    outputFraction: 0.25,
    jsonSchema: buildFieldsJsonSchema(fields),
    parseOutput: (output: string) =>
      parseModelJson(z.record(z.string(), z.unknown()), output.replace(/^```(json)?|```$/g, '')),
  };
  const outputs = await generateInParts(session, task, text);

  return fields.flatMap((field) => {
    const result = outputs
      .flatMap((output) => fieldValueSchema.safeParse(output[field.key]).data ?? [])
      .map((value) => parseFieldValue(field, value))
      .find((candidate) => 'value' in candidate);
    return result ? [{ fieldKey: field.key, value: result.value, source: null }] : [];
  });
}
