import { z } from 'zod';

import type { Config } from '../config.ts';

export const MODEL_FAULTS = [
  'model_unreachable',
  'model_timeout',
  'model_overloaded',
  'model_server_error',
  'model_request_rejected',
  'model_context_overflow',
  'model_output_truncated',
  'model_output_invalid',
] as const;
export type ModelFault = (typeof MODEL_FAULTS)[number];

/** `message` never quotes the model server's response, which can contain document text. */
export class ModelError extends Error {
  constructor(
    readonly fault: ModelFault,
    message: string,
  ) {
    super(message);
  }
}

interface CompletionRequest {
  instruction: string;
  /** Untrusted text. It is sent as a message of its own, apart from `instruction`. */
  input: string;
  maxOutputTokenCount: number;
  jsonSchema?: object;
}

export interface LanguageModel {
  name: string;
  contextTokenCount: number;
  /** The delay before each retry of a transient fault. */
  retryDelaysMs: number[];
  /** Makes one attempt. Throws `ModelError`, also when `signal` aborts. */
  generateText(request: CompletionRequest, signal?: AbortSignal): Promise<string>;
  /** Throws `ModelError` unless the server answers and has the model. It generates no text. */
  checkConnection(): Promise<void>;
}

const CHECK_TIMEOUT_MS = 5000;
const RETRY_DELAYS_MS = [2000, 10_000];
const CONTEXT_SIZE_STEP = 1024;

/** llama.cpp sends the type `exceed_context_size_error`; vLLM and Ollama name the context length. */
const CONTEXT_OVERFLOW_PATTERN = /context[ _](size|length|window)/i;

const completionSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
  usage: z.object({ prompt_tokens: z.number() }).nullish(),
});

const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string(), owned_by: z.string().optional() })).nullable(),
});

function getResponseFault(status: number, bodyText: string): ModelFault {
  if (status === 413 || CONTEXT_OVERFLOW_PATTERN.test(bodyText)) {
    return 'model_context_overflow';
  }
  if (status === 429 || status === 503) {
    return 'model_overloaded';
  }
  return status >= 500 ? 'model_server_error' : 'model_request_rejected';
}

export function parseModelJson<Output>(schema: z.ZodType<Output>, text: string): Output {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ModelError('model_output_invalid', 'the model server did not return JSON of the expected shape');
  }
}

async function fetchText(url: string, options: RequestInit, timeoutMs: number, signal?: AbortSignal) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const signals = signal ? [signal, timeoutSignal] : [timeoutSignal];
  try {
    // Following a redirect would send document text to an address that the operator did not configure.
    const response = await fetch(url, { ...options, redirect: 'manual', signal: AbortSignal.any(signals) });
    return { status: response.status, bodyText: await response.text() };
  } catch {
    throw timeoutSignal.aborted
      ? new ModelError('model_timeout', `the model server did not answer within ${timeoutMs} ms`)
      : new ModelError('model_unreachable', 'the connection to AI_BASE_URL failed');
  }
}

function buildCompletionBody(model: string, request: CompletionRequest) {
  return {
    model,
    messages: [
      { role: 'system', content: request.instruction },
      { role: 'user', content: request.input },
    ],
    max_tokens: request.maxOutputTokenCount,
    temperature: 0.2,
    stream: false,
    response_format: request.jsonSchema && {
      type: 'json_schema',
      json_schema: { name: 'result', schema: request.jsonSchema },
    },
  };
}

/**
 * Ollama truncates a prompt that exceeds its context and still answers 200. The token count is then a context
 * size, or below the word count. A false positive only costs sending the input again in two parts.
 */
function isPromptTruncated(input: string, promptTokenCount = 0): boolean {
  const wordCount = input.match(/\p{L}+/gu)?.length ?? 0;
  return promptTokenCount > 0 && (promptTokenCount % CONTEXT_SIZE_STEP === 0 || promptTokenCount < wordCount);
}

function parseCompletion(bodyText: string, { input, maxOutputTokenCount }: CompletionRequest): string {
  const { choices, usage } = parseModelJson(completionSchema, bodyText);
  if (isPromptTruncated(input, usage?.prompt_tokens)) {
    throw new ModelError('model_context_overflow', `the model read only ${usage?.prompt_tokens} prompt tokens`);
  }
  if (choices[0]?.finish_reason === 'length') {
    throw new ModelError('model_output_truncated', `the output exceeded max_tokens ${maxOutputTokenCount}`);
  }
  // Some servers leave the reasoning of a thinking model at the start of the content.
  const text = choices[0]?.message.content?.replace(/^\s*<think>.*?<\/think>/s, '').trim();
  if (!text) {
    throw new ModelError('model_output_invalid', 'the completion has no content');
  }
  return text;
}

/** Returns a client of the chat-completions protocol, or undefined when no model is configured. */
export function createLanguageModel(
  config: Pick<Config, 'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY' | 'AI_CONTEXT_TOKENS' | 'AI_TIMEOUT_SECONDS'>,
): LanguageModel | undefined {
  const { AI_MODEL: name, AI_API_KEY: apiKey } = config;
  const baseUrl = config.AI_BASE_URL?.replace(/(\/v1)?\/?$/, '');
  if (!baseUrl || !name) {
    return undefined;
  }
  const headers = { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) };

  async function sendRequest(path: string, options: RequestInit, timeoutMs: number, signal?: AbortSignal) {
    const { status, bodyText } = await fetchText(`${baseUrl}${path}`, { ...options, headers }, timeoutMs, signal);
    if (status !== 200) {
      throw new ModelError(getResponseFault(status, bodyText), `the model server answered ${path} with ${status}`);
    }
    return bodyText;
  }

  return {
    name,
    contextTokenCount: config.AI_CONTEXT_TOKENS,
    retryDelaysMs: RETRY_DELAYS_MS,
    async generateText(request, signal) {
      const options = { method: 'POST', body: JSON.stringify(buildCompletionBody(name, request)) };
      const bodyText = await sendRequest('/v1/chat/completions', options, config.AI_TIMEOUT_SECONDS * 1000, signal);
      return parseCompletion(bodyText, request);
    },
    async checkConnection() {
      const { data } = parseModelJson(modelListSchema, await sendRequest('/v1/models', {}, CHECK_TIMEOUT_MS));
      // llama.cpp with a single model accepts any name.
      const acceptsAnyName = data?.length === 1 && data[0]?.owned_by === 'llamacpp';
      if (!acceptsAnyName && !data?.some(({ id }) => id === name || id === `${name}:latest`)) {
        throw new ModelError('model_request_rejected', `the model server does not list AI_MODEL ${name}`);
      }
    },
  };
}
