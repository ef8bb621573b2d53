import { ApiError } from '../../errors.ts';
import type { AiAction } from '../../models/ai-action.ts';
import type { AiRun, FieldProposal, KeySentence } from '../../models/ai-run.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { extractFields } from './fields/extract-fields.ts';
import { fillPromptTemplate } from './model/fill-prompt-template.ts';
import { generateProposals, generateSummary, transformText } from './model/model-tasks.ts';
import type { RunScope } from './runnable-actions.ts';
import { selectKeySentences } from './summary/select-key-sentences.ts';
import { joinLines } from './text/join-lines.ts';
import { removePageMargins } from './text/remove-page-margins.ts';

export interface RunResult {
  output?: string;
  sentences?: KeySentence[];
  proposals?: FieldProposal[];
}

interface RunInput extends RunScope {
  /** Undefined for a summary. */
  action: AiAction | undefined;
  pageTexts: string[];
  signal: AbortSignal;
}

async function computeModelResult({
  action,
  document,
  languageModel,
  pageTexts,
  signal,
}: RunInput): Promise<RunResult> {
  if (!languageModel) {
    throw new ApiError('ai_action_unavailable', 'AI_BASE_URL is not set for the process that runs jobs');
  }
  const session = { model: languageModel, signal };
  const { text } = joinLines(pageTexts);
  if (!action) {
    return { output: await generateSummary(session, text) };
  }

  const documentType = await getDocumentType(document.environmentId, document.type);
  const prompt = fillPromptTemplate(action.promptTemplate, document, documentType, text);
  return action.outputMode === 'metadata'
    ? { proposals: await generateProposals(session, { prompt, fields: documentType.fields }, text) }
    : { output: await transformText(session, prompt, text) };
}

export async function computeResult(method: AiRun['method'], input: RunInput): Promise<RunResult> {
  const { user, document, pageTexts } = input;
  switch (method) {
    case 'language_model':
      return computeModelResult(input);
    case 'key_sentences': {
      const sentences = selectKeySentences(pageTexts);
      return { sentences, output: sentences.map(({ text }) => text).join('\n') };
    }
    case 'field_extraction': {
      const { fields } = await getDocumentType(document.environmentId, document.type);
      return { proposals: extractFields(pageTexts, fields, user.environment.name) };
    }
    case 'text_cleanup':
      return { output: joinLines(removePageMargins(pageTexts)).text };
  }
}
