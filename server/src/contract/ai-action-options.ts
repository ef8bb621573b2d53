export const AI_ENGINES = ['language_model', 'field_extraction', 'text_cleanup'] as const;
export type AiEngine = (typeof AI_ENGINES)[number];

export const AI_OUTPUT_MODES = ['metadata', 'text', 'new_document'] as const;
export type AiOutputMode = (typeof AI_OUTPUT_MODES)[number];

export const OUTPUT_MODES_BY_ENGINE: Record<AiEngine, readonly [AiOutputMode, ...AiOutputMode[]]> = {
  language_model: ['text', 'metadata', 'new_document'],
  field_extraction: ['metadata'],
  text_cleanup: ['text', 'new_document'],
};

export const MAX_PROMPT_TEMPLATE_LENGTH = 4000;
